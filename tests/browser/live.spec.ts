import { readFileSync } from 'node:fs';
import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, test } from '../support/browser';
import { wellFields } from '../support/server';

const WELL = 'Mesa 14-2H';
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openLive(page, role) {
  await signIn(page, role);
  await openWell(page, WELL, 'Live');
  await expect(page.getByTestId('tile-sbp')).toContainText(/3\d\d psi/);
  await expect(page.getByTestId('feed-status')).toBeHidden();
}

test('the chart streams, reads out a moment, pans, and exports what it shows', async ({ page }) => {
  await openLive(page, 'crew');
  for (const channel of ['sbpPsi', 'sppPsi', 'flowInGpm', 'flowOutGpm', 'depthFt']) {
    await expect(page.getByTestId(`chart-line-${channel}`)).toBeAttached();
  }
  await expect(page.getByTestId('chart-band')).toHaveCount(2);
  await expect(page.getByTestId('chart-limit')).toBeAttached();
  await expect(shown(page, /grey: pumps off/)).toBeVisible();

  const chart = page.getByTestId('live-chart');
  const { x, y, width } = await chart.boundingBox();
  await chart.click({ position: { x: width - 40, y: 80 } });
  await expect(page.getByTestId('track-flowInGpm')).toContainText(/in \d{3}\.\d · out \d{3}\.\d gpm/);
  await press(page, 'Back to live');
  await expect(page.getByTestId('chart-cursor')).toBeHidden();

  const later = page.getByRole('button', { name: 'Later' });
  await expect(later).toBeDisabled();
  await page.mouse.move(x + 200, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + 500, y + 80, { steps: 4 });
  await page.mouse.up();
  await press(page, 'Back to live');
  await press(page, 'Earlier');
  await expect(later).toBeEnabled();

  await expect(page.getByRole('button', { name: /Pause monitoring|Enter inputs|WITSML feed/ })).toHaveCount(
    0,
  );
  await press(page, 'Export readings');
  await expectAccessible(page, 'Export readings');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share CSV')]);
  expect(download.suggestedFilename()).toMatch(/^Mesa 14-2H readings .*\.csv$/);
  const [header, ...rows] = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\n');
  expect(header).toContain('sbpPsi');
  expect(rows.length).toBeGreaterThanOrEqual(30 * 60);
});

test('check 9: with the gateway stopped for 30 s, a critical banner shows and the choke is disabled', async ({
  page,
  demo,
}) => {
  const toggleGateway = async () =>
    expect((await fetch(new URL('/actions/stopFeed', demo.rigUrl), { method: 'POST' })).ok).toBe(true);
  const raise = page.getByRole('button', { name: 'Raise by 25 psi' });
  await openLive(page, 'mpdOperator');
  await expect(raise).toBeEnabled();

  await toggleGateway();
  await expect(page.getByTestId('alert-banner')).toContainText('CRITICAL', { timeout: 60_000 });
  await expect(page.getByTestId('alert-list')).toContainText('Feed lost');
  await expect(page.getByTestId('feed-status')).toContainText(/Stale since \d\d:\d\d/);
  await expect(page.getByTestId('choke-blocker')).toContainText('The feed is stale');
  await expect(raise).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Review setpoint' })).toBeDisabled();
  await expectAccessible(page, 'a lost feed');

  await toggleGateway();
  await expect(page.getByTestId('feed-status')).toBeHidden();
  await expect(raise).toBeEnabled();
  // The store went on logging behind the gateway, so the line has no break.
  await expect(page.getByTestId('chart-line-sbpPsi')).toHaveAttribute('d', /^M[^M]+$/);
  await expect(page.getByTestId('chart-alert').first()).toBeAttached();
});

test("typed inputs and a pause reach the well's other tablets", async ({ page, tablet }) => {
  await openLive(page, 'engineer');
  const other = await tablet('crew');
  await openWell(other, WELL, 'Live');

  await press(page, 'Enter inputs');
  await page.getByLabel('Annular friction').fill('12,5');
  await press(page, 'Save inputs');
  await expect(shown(page, /has a decimal comma/)).toBeVisible();
  await expectAccessible(page, 'Pressure window inputs');
  await page.getByLabel('Annular friction').fill('400');
  await press(page, 'Save inputs');
  await expect(other.getByTestId('pressure-window')).toContainText('400 psi at 500 gpm, typed');
  await expect(other.getByRole('table', { name: 'Connection table' })).toContainText(/250\s*100\s*6\d\d/);

  await press(page, 'Pause monitoring');
  await press(page, 'Pause');
  await expect(shown(page, 'Reason is required.')).toBeVisible();
  await expectAccessible(page, 'Pause monitoring');
  await page.getByLabel('Reason').fill('Rig move');
  await press(page, 'Pause');
  await expect(shown(other, /Monitoring paused until/)).toBeVisible();
  await expect(shown(other, /Rig move/)).toBeVisible();
  await expect(other.getByTestId('alert-list')).toContainText(
    'Nothing is detected while monitoring is paused.',
  );
  await press(page, 'Resume');
  await expectAccessible(page, 'Resume monitoring');
  await press(page, 'Resume monitoring');
  await expect(shown(other, /Monitoring paused until/)).toBeHidden();
});

test('a well with no feed says how to connect one', async ({ page, demo }) => {
  await (await demo.as('engineer')).save('well', wellFields({ name: 'Butte 3' }));
  await signIn(page, 'engineer');
  await openWell(page, 'Butte 3', 'Live');
  await expect(page.getByTestId('feed-status')).toContainText('No feed is connected');
  await expect(page.getByTestId('tile-sbp')).toContainText('—');
  await expect(page.getByTestId('live-chart')).toContainText('No readings in this period');
  await expectAccessible(page, 'a well with no feed');
  await press(page, 'Connect a PLC');
  await expect(page).toHaveURL(/\/plc$/);
  await page.goBack();
  await press(page, 'Connect a feed');
  await expect(page).toHaveURL(/\/feed$/);
});

test.describe('with the server gone', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app restarts onto its stored history, frozen and labelled stale', async ({ page, demo }) => {
    await openLive(page, 'crew');
    await expect(shown(page, /grey: pumps off/)).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await demo.stop();
    await expect(shown(page, 'Reconnecting')).toBeVisible();

    await page.reload();
    await expect(page.getByTestId('feed-status')).toContainText(
      /Stale since \d\d:\d\d.*cannot reach the server/,
    );
    await expect(page.getByTestId('tile-sbp')).toContainText('stale, from');
    await expect(shown(page, /grey: pumps off/)).toBeVisible();
  });
});
