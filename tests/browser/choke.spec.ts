import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/accessibility';
import { expect, shown, signIn, SIZES, test } from '../support/browser';
import { openChoke, pressAtRig, readRigGauge, WELL } from '../support/chokePanel';

test('an influx is seen and acknowledged, and back pressure follows a new setpoint', async ({
  page,
  demo,
}) => {
  await signIn(page, 'mpdOperator');
  const choke = await openChoke(page);
  await expect(choke.button(/^Review /)).toBeEnabled();
  const rig = await page.context().newPage();
  await rig.goto(demo.rigUrl);
  await rig.getByRole('button', { name: 'Influx' }).click();
  await expect(rig.getByRole('button', { name: 'Influx' })).toHaveAttribute('aria-pressed', 'true');
  await page.bringToFront();

  const banner = page.getByTestId('alert-banner');
  await expect(banner).toContainText('Possible influx + Flow out above flow in', { timeout: 70_000 });
  await page.setViewportSize(SIZES.phone);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, 'the banner on a phone at night');
  await page.setViewportSize(SIZES.landscape);
  await banner.getByRole('button', { name: 'Acknowledge both' }).click();
  await expect(banner).toBeHidden();
  await expect(
    page
      .getByTestId('alert')
      .first()
      .getByText(/^Acknowledged/),
  ).toHaveCount(2);

  await choke.review(440);
  await expect(choke.dialog).toContainText(WELL.name);
  await expect(choke.dialog).toContainText(/320 psi.*440 psi/);
  await expect(choke.dialog).toContainText(/Resulting bottomhole pressure[\d,]+ psi/);
  await expectAccessible(page, 'the first confirm');
  await choke.button('Confirm 440 psi').click();
  await expect(choke.command).toContainText('Acked');
  await expect(choke.setpoint).toHaveText('440 psi');
  await expect(rig.getByText('440.0 psi')).toBeVisible();
  await expect(choke.command).toContainText('Pressure reached', { timeout: 60_000 });
  await expect(choke.panel).toContainText(/Back pressure 4[2-5]\d psi/);
});

test('check 10: a setpoint that gets no ack shows timed out after 10 s', async ({ page, demo }) => {
  await signIn(page, 'mpdOperator');
  const choke = await openChoke(page);
  await pressAtRig(demo, 'withhold');
  await choke.review(400);
  const before = Date.now();
  await choke.button('Confirm 400 psi').click();

  await expect(choke.command).toContainText('Pending');
  await expect(choke.button(/^Review /)).toBeDisabled();
  await expect(choke.command).toContainText('Timed out');
  expect(Date.now() - before).toBeGreaterThanOrEqual(10_000);
  await expect(choke.command).toContainText('the outcome is unknown');
  await expect(choke.command).toContainText('The PLC now reports 320 psi.');
  await expectAccessible(page, 'a timed-out command');
  expect(await readRigGauge(demo, 'Writes received')).toBe('1');
});

test('the keypad brings its Review button into sight at every size', async ({ page }) => {
  await signIn(page, 'mpdOperator');
  const choke = await openChoke(page);
  await expect(choke.button(/^Review /)).toBeEnabled();
  for (const size of Object.values(SIZES)) {
    await page.setViewportSize(size);
    const entry = choke.panel.getByLabel('New setpoint');
    await entry.evaluate((node) => node.scrollIntoView({ block: 'end' }));
    await entry.click();
    for (const control of [entry, choke.button('Clear'), choke.button(/^Review /)])
      await expect(control).toBeInViewport({ ratio: 1 });
    await choke.button('Clear').click();
  }
});

test('bad setpoints send nothing, and a large change needs two separate confirms', async ({ page, demo }) => {
  await signIn(page, 'mpdOperator');
  const choke = await openChoke(page);
  const refusals = {
    '': 'Enter a setpoint',
    '-5': 'cannot be negative',
    abc: 'is not a number',
    '12,5': 'decimal comma',
    '1.500': 'could mean two things',
    '651': 'maximum of 650 psi',
  };
  for (const [typed, reason] of Object.entries(refusals)) {
    await choke.review(typed);
    await expect(choke.panel.getByRole('alert')).toContainText(reason);
    await expect(choke.dialog).toBeHidden();
  }

  await choke.review(400);
  await pressAtRig(demo, 'panelSetpoint', '300');
  await expect(choke.dialog).toBeHidden();
  await expect(choke.panel).toContainText('Nothing was sent. The setpoint changed from 320 to 300 psi.');

  await choke.panel.getByLabel('New setpoint').fill('');
  for (const key of ['5', '3', '0']) await choke.button(key).click();
  await choke.button('Raise by 25 psi').click();
  await choke.button('Review 300 → 555 psi').click();
  await choke.button('Confirm 555 psi').dblclick();
  await expect(choke.dialog).toContainText('This is a change of 255 psi');
  await expect(choke.button('Yes, send 555 psi')).toBeEnabled();
  await expectAccessible(page, 'the second confirm');
  expect(await readRigGauge(demo, 'Writes received')).toBe('0');

  await choke.button('Yes, send 555 psi').dblclick();
  await expect(choke.command).toContainText('Acked');
  expect(await readRigGauge(demo, 'Writes received')).toBe('1');
});

test('a confirmation is withdrawn when the feed goes stale', async ({ page, demo }) => {
  await signIn(page, 'mpdOperator');
  const choke = await openChoke(page);
  await choke.review(400);
  await pressAtRig(demo, 'stopFeed');

  await expect(choke.dialog).toBeHidden({ timeout: 50_000 });
  await expect(choke.panel).toContainText('Nothing was sent.');
  await expect(choke.blocker).toContainText(/stale|no fresh back pressure/);
  await expect(choke.button(/^Review /)).toBeDisabled();
  expect(await readRigGauge(demo, 'Writes received')).toBe('0');
});

test('two operators: takeover, local mode, a refusal and a late answer', async ({ page, demo, tablet }) => {
  const [admin, engineer] = [await demo.as('admin'), await demo.as('engineer')];
  const members = await admin.pull('member');
  const relief = members.find(({ role }) => role === 'crew');
  await admin.http.patch(`/api/team/members/${relief.id}`, { role: 'mpdOperator' });
  const { revision } = (await engineer.http.get(`/api/wells/${WELL.id}/plc`)).data.plc;
  const operatorIds = [relief.id, members.find(({ role }) => role === 'mpdOperator').id];
  const armed = await engineer.http.post(`/api/wells/${WELL.id}/plc/arm`, {
    operatorIds,
    panelPsi: 320,
    revision,
  });
  expect(armed.status).toBe(204);

  await signIn(page, 'mpdOperator');
  const day = await openChoke(page);
  const night = await openChoke(await tablet('crew'));
  await day.send(340);
  await expect(day.panel).toContainText('You have control');
  await expect(night.blocker).toContainText('MPD operator has control');
  await expect(night.button(/^Review /)).toBeDisabled();

  await night.button('Take over').click();
  await expectAccessible(night.panel.page(), 'Take over');
  await night.button('Take over control').click();
  await expect(shown(page, `Crew has taken over the choke of ${WELL.name}`)).toBeVisible();
  await expectAccessible(page, 'the notice of a takeover');
  await expect(day.button(/^Review /)).toBeDisabled();

  await pressAtRig(demo, 'local');
  await pressAtRig(demo, 'panelSetpoint', '330');
  await expect(night.blocker).toContainText('local mode');
  await expect(day.setpoint).toHaveText('330 psi');
  await pressAtRig(demo, 'local');

  await pressAtRig(demo, 'refuse');
  await night.send(350);
  await expect(night.command).toContainText('The PLC refused it with code 3.');

  await pressAtRig(demo, 'late');
  await night.send(360);
  await expect(night.command).toContainText('The PLC now reports 330 psi.');
  await expect(night.command).toContainText(/Timed out.*Late answer: the PLC applied it/);
  await expect(day.setpoint).toHaveText('360 psi');
  await night.button('Release control').click();
  await expect(day.panel).toContainText('Control is free');
  expect(await readRigGauge(demo, 'Writes received')).toBe('3');

  await day.button('Command log').click();
  await expect(shown(page, /Late answer/)).toBeVisible();
  const download = page.waitForEvent('download');
  await day.button('Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(
    /320,340,reviewed,acked.*\r\n.*330,350,reviewed,rejected.*\r\n.*330,360,reviewed,timedOut.*applied/,
  );

  await page.goBack();
  await day.button('Handover').click();
  await expect(shown(page, /330 → 360 psi by Crew\. Timed out/)).toBeVisible();
  await expect(shown(page, /Pumps off for/).first()).toBeVisible();
});

test('an engineer changes the register map, and only the right one can be armed', async ({ page, demo }) => {
  await signIn(page, 'engineer');
  const choke = await openChoke(page);
  await expect(choke.blocker).toContainText('Only an MPD operator');
  await choke.button('Choke PLC').click();

  async function saveAndArm(wordOrder) {
    await page.getByRole('radio', { name: wordOrder }).click();
    await choke.button('Test connection').click();
    await expect(shown(page, 'Setpoint register', { exact: true })).toBeVisible();
    await expectAccessible(page, "a test's result");
    await choke.button('Close').click();
    await choke.button('Save settings').click();
    await expect(choke.button('Arm')).toBeInViewport();
    await choke.button('Arm').click();
    await page.getByLabel("Setpoint on the rig's panel").fill('320');
    await choke.button('Check and arm').click();
  }

  await saveAndArm('Low word first');
  await expect(choke.dialog).toContainText("does not match the rig's panel");
  await expectAccessible(page, 'Arm choke control');
  await choke.button('Cancel').click();
  await saveAndArm('High word first');
  await expect(shown(page, /^Armed .*Operators: MPD operator/)).toBeVisible();

  await page.getByLabel('Active setpoint address').fill('1');
  await choke.button('Save settings').click();
  await expect(shown(page, 'This overlaps Setpoint.')).toBeVisible();
  expect(await readRigGauge(demo, 'Writes received')).toBe('0');
});
