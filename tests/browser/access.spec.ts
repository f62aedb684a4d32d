import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as bare } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { DEMO_PASSWORD, emailOf, expect, openWell, shown, signIn, test } from '../support/browser';
import { spawnServer } from '../support/serve';

const PASSWORD = 'annular friction loss';
const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const wellsHeading = (page) => page.getByRole('heading', { name: 'Wells', exact: true });

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

async function addWell(page, name) {
  await press(page, 'Add well');
  await fill(page, {
    Name: name,
    Field: 'Red Mesa',
    Rig: 'Rig 27',
    'AFE total': '5,000,000',
    'Planned TD': '17000',
  });
  await press(page, 'Save well');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

bare('a new server: set up, invite, accept, change role, deactivate, lapse, export', async ({ browser }) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'drillops-serve-'));
  const server = await spawnServer({ dataDir });
  const [admin, member] = await Promise.all([0, 1].map(() => browser.newPage({ baseURL: server.url })));
  try {
    await bare.step('create the organization', async () => {
      await expect.poll(server.readOutput).toMatch(/Setup code: \S+\n/);
      await admin.goto('/');
      await press(admin, 'Set up');
      await fill(admin, {
        'Setup code': /Setup code: (\S+)/.exec(server.readOutput())[1].toLowerCase(),
        'Organization name': 'Mesa Drilling',
        'Your name': 'Operations Manager',
        Email: 'manager@mesa.test',
        Password: PASSWORD,
        'Repeat password': PASSWORD,
      });
      await press(admin, 'Create organization');
      await expect(shown(admin, 'No wells yet — create your first well.')).toBeVisible();
      await addWell(admin, 'Mesa 1');
      await admin.goto('/team');
    });

    await bare.step('an invite past the last seat prompts an upgrade', async () => {
      await press(admin, 'Change to Solo');
      await expect(shown(admin, '1 of 1 seat')).toBeVisible();
      await press(admin, 'Invite');
      await fill(admin, { Email: 'engineer@mesa.test' });
      await press(admin, 'Create invite');
      await expectAccessible(admin, 'Invite dialog');
      await press(admin, 'Upgrade');
      await press(admin, 'Upgrade to Team');
      await expect(shown(admin, 'The team plan is active.')).toBeVisible();
      await expectAccessible(admin, 'Plan dialog');
      await press(admin, 'Close');
    });

    await bare.step('invite and accept', async () => {
      await expect(admin.getByLabel('Email', { exact: true })).toHaveValue('engineer@mesa.test');
      await expect(shown(admin, 'The solo plan is active.')).toHaveCount(0);
      await admin.getByRole('radio', { name: 'Drilling engineer' }).click();
      await press(admin, 'Create invite');
      await member.goto(await admin.getByLabel('Link', { exact: true }).inputValue());
      await expectAccessible(admin, 'Link dialog');
      await press(admin, 'Done');
      await expect(shown(admin, '2 of 25 seats')).toBeVisible();

      await expect(shown(member, 'Join Mesa Drilling')).toBeVisible();
      await fill(member, { 'Your name': 'Day Engineer', Password: PASSWORD, 'Repeat password': PASSWORD });
      await press(member, 'Accept invite');
      await expect(shown(member, /\$5\.00M/)).toBeVisible();
    });

    await bare.step('a demotion takes the money off the open screen, and guards links', async () => {
      await admin.reload();
      await admin.getByRole('button', { name: /^Day Engineer/ }).click();
      await admin.getByRole('radio', { name: 'Crew' }).click();
      await expectAccessible(admin, 'Member dialog');
      await press(admin, 'Save role');
      await expect(member.getByRole('button', { name: 'Add well' })).toBeHidden();
      await expect(shown(member, 'Mesa 1')).toBeVisible();
      await expect(shown(member, /\$/)).toHaveCount(0);
      await member.goto('/team');
      await expect(shown(member, 'This screen is not part of your role')).toBeVisible();
    });

    await bare.step('deactivation signs the member out', async () => {
      await admin.getByRole('button', { name: /^Day Engineer/ }).click();
      await press(admin, 'Deactivate');
      await press(admin, 'Deactivate');
      await expect(shown(member, /Your session has ended/)).toBeVisible();
      await fill(member, { Email: 'engineer@mesa.test', Password: PASSWORD });
      await press(member, 'Sign in');
      await expect(shown(member, /This account is deactivated/)).toBeVisible();
    });

    await bare.step('after a lapse nothing can be added, and export works', async () => {
      await press(admin, 'Simulate a lapse');
      await expectAccessible(admin, 'Lapse dialog');
      await press(admin, 'Lapse now');
      await expect(admin.getByRole('button', { name: 'Invite', exact: true })).toBeDisabled();
      await admin.goto('/');
      await expect(shown(admin, /Read-only/)).toBeVisible();
      await expect(admin.getByRole('button', { name: 'Add well', disabled: false })).toHaveCount(0);

      await admin.goto('/audit');
      const download = admin.waitForEvent('download');
      await press(admin, 'Export CSV');
      const csv = readFileSync(await (await download).path(), 'utf8');
      expect(csv).toContain('Day Engineer: from Drilling engineer to Crew');
      expect(csv).toContain('team.deactivated');
    });
  } finally {
    await Promise.all([admin.close(), member.close()]);
    await server.close();
    rmSync(dataDir, { recursive: true, force: true });
  }
});

test('shifts change offline by PIN, and the next member sees no money or unsent work', async ({
  page,
  context,
  demo,
}) => {
  async function setPinAndSwitch(pin) {
    await press(page, 'Settings');
    if (pin) {
      await press(page, 'Set a PIN');
      await fill(page, { 'New PIN': pin, 'Repeat PIN': pin });
      await expectAccessible(page, 'PIN dialog');
      await press(page, 'Save PIN');
    }
    await press(page, 'Switch member');
    await press(page, 'Lock my session');
    await expect(shown(page, 'Unlock with your PIN')).toBeVisible();
  }
  async function unlock(role, pin) {
    await page.getByRole('button', { name: new RegExp(`· ${role}$`) }).click();
    await fill(page, { PIN: pin });
    await press(page, 'Unlock');
  }
  const listWells = async () => (await (await demo.as('admin')).pull('well')).map(({ name }) => name);

  const finishedWell = page.getByRole('button', { name: 'Mesa 14-1H' });
  const daysAndDepth = /\d+days on well[\d,]+depth/;

  await signIn(page, 'crew');
  await expect(finishedWell).toContainText(daysAndDepth);
  await setPinAndSwitch('2468');
  await fill(page, { Email: emailOf('engineer'), Password: DEMO_PASSWORD });
  await press(page, 'Sign in');
  await expect(shown(page, /\$/).first()).toBeVisible();

  await context.setOffline(true);
  await addWell(page, 'Unsent 9');
  await setPinAndSwitch('1357');

  await unlock('Crew', '1357');
  await expect(shown(page, 'That PIN is wrong. 4 tries left.')).toBeVisible();
  await expectAccessible(page, 'Unlock dialog');
  await fill(page, { PIN: '2468' });
  await press(page, 'Unlock');
  await expect(wellsHeading(page)).toBeVisible();
  await expect(finishedWell).toContainText(daysAndDepth);
  await expect(page.getByText(/Unsent 9|\$/)).toHaveCount(0);

  await context.setOffline(false);
  await expect(page.getByTestId('sync-dot')).toHaveAccessibleName('Sync status: Online');
  expect(await listWells()).not.toContain('Unsent 9');

  await setPinAndSwitch(null);
  await unlock('Drilling engineer', '1357');
  await expect.poll(listWells).toContain('Unsent 9');
});

test('a lapse reaches an open tablet, which can then export costs but not enter them', async ({
  page,
  demo,
}) => {
  const openTab = (name) => page.getByRole('tab', { name, exact: true }).click();
  await signIn(page, 'costController');
  await openWell(page, 'Mesa 14-3H', 'Cost');
  await openTab('Input');
  const saveButtons = page.getByRole('button', { name: /^Save/, disabled: false });
  await expect(saveButtons.first()).toBeVisible();

  await (await demo.as('admin')).http.put('/api/subscription', { tier: 'team', isLapsed: true });
  await expect(shown(page, /Read-only: the subscription has lapsed/)).toBeVisible();
  await expectAccessible(page, 'Read-only notice');
  await expect(saveButtons).toHaveCount(0);

  await openTab('Report');
  await page.getByRole('radio', { name: 'CSV' }).click();
  await press(page, 'Preview');
  const download = page.waitForEvent('download');
  await press(page, 'Share');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Mesa 14-3H');
});
