import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { dateIn } from '../../domain/dates';
import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, SIZES, test } from '../support/browser';
import { button, drawOnPad, field, signAs, signingHeading, startMeeting } from '../support/signing';

const COMMAND = path.join(__dirname, '../../dist/cli.js');
const DEMO_MEETING = /Changing the RCD element/;

async function openSafety(page, role) {
  await signIn(page, role);
  await openWell(page, 'Mesa 14-2H', 'Safety');
}

async function passTablet(page) {
  await button(page, 'Pass the tablet').click();
  await field(page, 'New PIN').fill('4827');
  await field(page, 'Repeat PIN').fill('4827');
  await button(page, 'Save PIN').click();
  await expect(shown(page, /^Passed round by/)).toBeVisible();
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return file.path();
}

test('check 12: saving a meeting is blocked until both attendees sign', async ({ page, context }) => {
  await openSafety(page, 'hse');
  await context.setOffline(true);
  await startMeeting(page, ['حفّار', '<b>Cementer</b>']);

  await page.getByTestId('signature-pad').click();
  await button(page, 'Confirm and pass on').click();
  await expect(shown(page, /The pad is empty/)).toBeVisible();
  await signAs(page, 'حفّار');
  await expect(button(page, 'Save meeting')).toBeDisabled();
  await expect(shown(page, /1 person still has to sign/)).toBeVisible();
  await signAs(page, '<b>Cementer</b>');
  await button(page, 'Save meeting').click();
  await expect(shown(page, 'Signed', { exact: true })).toBeVisible();

  await test.step('the sheet is made offline', async () => {
    await button(page, 'Sign-in sheet (PDF)').click();
    const sheet = page.frameLocator('#print-frame');
    await expect(sheet.locator('body')).toContainText(/حفّار[^]*Witnessed by[^]*<b>Cementer<\/b>/);
    const widths = await sheet
      .locator('img')
      .evaluateAll((images) => images.map((image) => image.naturalWidth));
    expect(widths).toEqual([600, 600]);
  });

  await test.step('once synced, its evidence verifies with the key that the app shows', async () => {
    await context.setOffline(false);
    const key = (await shown(page, /^Sealing key/).textContent({ timeout: 60_000 })).split(' ').at(-1);
    const file = await download(page, 'Evidence file');
    expect(execFileSync(process.execPath, [COMMAND, 'verify', file, '--key', key]).toString()).toMatch(
      /^VERIFIED/,
    );
  });

  await test.step('an edit warns, clears the signatures and leaves them readable', async () => {
    await button(page, 'Edit text').click();
    await expect(shown(page, 'Saving a change clears the signatures')).toBeVisible();
    await field(page, 'Notes').fill('Hold 400 psi.');
    await button(page, 'Save and clear the signatures').click();
    await expect(shown(page, '0 of 2 signed', { exact: true })).toBeVisible();
    await button(page, 'Earlier revisions, with 2 signatures').click();
    await expect(page.getByRole('dialog')).toContainText(/The driller calls each pump step[^]*حفّار signed/);
    await expectAccessible(page, 'earlier revisions');
    await button(page, 'Close').click();
  });

  await test.step('removing someone and voiding each need a reason', async () => {
    await button(page, 'Remove حفّار').click();
    await button(page, 'Remove').click();
    await expect(shown(page, 'Reason is required.')).toBeVisible();
    await expectAccessible(page, 'a reason dialog');
    await field(page, 'Reason').fill('Went off tour');
    await button(page, 'Remove').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Void meeting').click();
    await field(page, 'Reason').fill('Job cancelled');
    await button(page, 'Void').click();
    await expect(button(page, '<b>Cementer</b>, Not signed')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Print or export').click();
    await expect(page.getByRole('dialog')).toContainText(/Went off tour[^]*Job cancelled/);
    await expectAccessible(page, 'print or export');
  });
});

test('a passed tablet leads nowhere else without the PIN, and a restart loses no signature', async ({
  page,
}) => {
  await openSafety(page, 'hse');
  await startMeeting(page, ['Motorhand', 'Cementer']);
  await passTablet(page);
  await signAs(page, 'Motorhand');

  await page.goto('/settings');
  await expect(signingHeading(page, 'Cementer')).toBeVisible();
  await expect(shown(page, '1 of 2 signed', { exact: true })).toBeVisible();
  await expect(
    button(page, /^(Back|Settings|Sign out|Edit text|Remove|Save meeting|Sync status)/),
  ).toHaveCount(0);

  await test.step('turning the tablet keeps the strokes', async () => {
    await drawOnPad(page);
    await page.setViewportSize(SIZES.portrait);
    await button(page, 'Confirm signature').click();
    await expect(shown(page, 'Everyone has signed')).toBeVisible();
    await expectAccessible(page, 'a passed tablet');
  });

  await button(page, 'Unlock with PIN').click();
  await field(page, 'PIN').fill('1111');
  await button(page, 'Take the tablet back').click();
  await expect(shown(page, /That PIN is wrong/)).toBeVisible();
  await expectAccessible(page, 'unlocking a passed tablet');
  await field(page, 'PIN').fill('4827');
  await button(page, 'Take the tablet back').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a critical alert shows on a passed tablet, but only its holder can answer it', async ({
  page,
  demo,
}) => {
  await openSafety(page, 'mpdOperator');
  await button(page, DEMO_MEETING).click();
  await passTablet(page);
  await page.request.post(new URL('/actions/influx', demo.rigUrl).href);
  const cover = button(page, /^Critical alert/);
  await expect(cover).toBeVisible({ timeout: 120_000 });
  await expect(page.getByTestId('alert-banner').filter({ visible: true })).toHaveCount(1);
  await expect(button(page, /^Acknowledge/)).toHaveCount(0);
  await expectAccessible(page, 'an alert on a passed tablet');
  await cover.click();
  await expect(page.getByRole('dialog', { name: 'Unlock the tablet' })).toBeVisible();
});

test('a phone that is passed on shows the next signer the text first', async ({ tablet }) => {
  const page = await tablet('hse', { viewport: SIZES.phone });
  await button(page, DEMO_MEETING).click();
  await signAs(page, 'HSE officer');
  await expect(signingHeading(page, 'Crew')).toBeVisible();
  await expect(page.getByRole('heading', { name: DEMO_MEETING })).toBeInViewport({ ratio: 1 });
});

test('crew sign for themselves on their own phone, where a finger on the pad does not scroll', async ({
  tablet,
  demo,
}) => {
  const page = await tablet('crew', { viewport: SIZES.phone, hasTouch: true });
  await expect(shown(page, 'Waiting for your signature')).toBeVisible();
  await button(page, DEMO_MEETING).click();
  const pad = page.getByTestId('signature-pad');
  await button(page, 'Confirm signature').scrollIntoViewIfNeeded();

  const box = await pad.boundingBox();
  const screen = await page.context().newCDPSession(page);
  for (let move = 0; move <= 10; move++) {
    const touchPoints = [{ x: box.x + 40 + move * 9, y: box.y + box.height - 20 - move * 12 }];
    await screen.send('Input.dispatchTouchEvent', {
      type: move === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await pad.boundingBox()).toEqual(box);

  await button(page, 'Confirm signature').click();
  await expect(shown(page, '1 of 5 signed', { exact: true })).toBeVisible();
  await expect(shown(page, 'On their own session')).toBeInViewport();
  await button(page, 'Driller, To sign').click();
  await expect(shown(page, /You can sign only for yourself/)).toBeInViewport();
  const hse = await demo.as('hse');
  await expect
    .poll(async () => (await hse.pull('signature')).map((one) => one.personId === one.signedInId))
    .toEqual([true]);
});

test('a JSA is signed like a meeting, and shows in the attendance export', async ({ page }) => {
  await openSafety(page, 'hse');
  await button(page, 'New JSA').click();
  await field(page, 'Job').fill('Rigging up the flow meter');
  await button(page, 'Continue to signing').click();
  await expect(shown(page, 'A JSA needs at least one step.')).toBeVisible();
  await field(page, 'Step 1').fill('Lift the skid');
  await field(page, 'Hazard 1').fill('Suspended load');
  await field(page, 'Control 1').fill('Tag lines');
  await button(page, 'Continue to signing').click();
  await expect(button(page, /^Same crew as last time/)).toBeVisible();
  await expectAccessible(page, 'adding people');
  await field(page, 'Name').fill('Crane operator');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Add to the list').click();
  await signAs(page, 'Crane operator');
  await button(page, 'Save JSA').click();
  await expect(shown(page, 'Signed', { exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await page.setViewportSize(SIZES.phone);
  await button(page, 'Filters').click();
  await expectAccessible(page, 'filters');
  await button(page, 'Close').click();
  await field(page, 'Search by person or topic').fill('crane');
  await expect(button(page, DEMO_MEETING)).toHaveCount(0);
  await expect(button(page, /Rigging up the flow meter/)).toBeVisible();
  await button(page, 'Attendance').click();
  await field(page, 'Person or company').fill('crane');
  await expect(shown(page, '1 of 1 rows')).toBeVisible();
  expect(readFileSync(await download(page, 'Share CSV'), 'utf8')).toMatch(
    /\nCrane operator,Guest,.*,Signed,/,
  );
});

test('a permit is pending until its approver signs off, then active, and is closed out', async ({
  page,
  tablet,
}) => {
  await openSafety(page, 'hse');
  await button(page, 'New permit').click();
  await field(page, 'Work').fill('Grinding on the mud tanks');
  await button(page, 'Send for sign-off').click();
  await expect(shown(page, 'Pending', { exact: true })).toBeVisible();
  await expect(page.getByTestId('signature-pad')).toHaveCount(0);

  const approver = await tablet('approver');
  await button(approver, /Grinding on the mud tanks/).click();
  await drawOnPad(approver);
  await button(approver, 'Sign off permit').click();
  await expect(shown(page, 'Active', { exact: true })).toBeVisible();
  await expect(shown(page, /^Work may go ahead for another 11 h/)).toBeVisible();
  await expectAccessible(page, 'an active permit');

  await button(page, 'Close out permit').click();
  await field(page, 'How the work and the site were left').fill('Fire watch stood down');
  await button(page, 'Close out').click();
  await expect(shown(approver, 'Closed out', { exact: true })).toBeVisible();
});

test('an offline edit that lost is shown to its author, who applies it again', async ({
  page,
  context,
  tablet,
  demo,
}) => {
  const editNotes = async (on, notes) => {
    await button(on, DEMO_MEETING).first().click();
    await button(on, 'Edit text').click();
    await field(on, 'Notes').fill(notes);
    await button(on, 'Save changes').click();
    await expect(shown(on, /revision 2$/).first()).toBeVisible();
  };
  await openSafety(page, 'hse');
  await expect(button(page, DEMO_MEETING)).toBeVisible();
  await context.setOffline(true);
  await editNotes(page, `Hold 500 psi.${'\nWatch the gauge.'.repeat(12)}`);
  const engineer = await tablet('engineer');
  await openWell(engineer, 'Mesa 14-2H', 'Safety');
  await editNotes(engineer, 'Hold 400 psi.');
  const admin = await demo.as('admin');
  await expect.poll(async () => JSON.stringify(await admin.pull('safetyRevision'))).toContain('Hold 400');

  await context.setOffline(false);
  await expect(shown(page, /^Your edit of .* was not applied/)).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'Hold 400 psi.')).toBeVisible();
  await button(page, 'Review my edit').click();
  await expectAccessible(page, 'an edit that was not applied');
  await button(page, 'Apply again').click();
  await expect(field(page, 'Notes')).toHaveValue(/^Hold 500 psi/);
  await button(page, 'Save changes').click();
  await expect(shown(engineer, /^Hold 500 psi/)).toBeVisible();
  await expect(button(page, 'Review my edit')).toHaveCount(0);

  await test.step('a text longer than its pane says so', async () => {
    await expect(button(page, 'Read on')).toBeVisible();
    const tableHead = shown(page, 'Controls', { exact: true });
    await expect(tableHead).not.toBeInViewport();
    await button(page, 'Read on').click();
    await expect(tableHead).toBeInViewport();
  });
});

test('the OSHA export leads to the case that is incomplete', async ({ page, demo }) => {
  // The demo's case is two days old, which is last year's log on 1 January.
  const hse = await demo.as('hse');
  const incident = (await hse.pull('incident')).find(({ oshaRecordable }) => oshaRecordable);
  const { timeZone } = (await hse.pull('well')).find(({ id }) => id === incident.wellId);
  const date = dateIn(Date.now(), timeZone);
  await hse.save('incident', { ...incident, date });
  await openSafety(page, 'hse');
  await button(page, 'OSHA log').click();
  await button(page, /^Finish case/).click();
  await field(page, 'Date').fill('2972-01-01');
  await expect(shown(page, /^This date is in the future/)).toBeVisible();
  await field(page, 'Date').fill(date);
  await field(page, "Employee's name").fill('Derrickhand 2');
  await button(page, 'Save incident').click();
  await expect(shown(page, /^1 recordable case in \d+\.$/)).toBeVisible();
});
