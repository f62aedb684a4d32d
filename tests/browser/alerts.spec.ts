import { readFileSync } from 'node:fs';
import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, test } from '../support/browser';

const WELL = 'Mesa 14-2H';
const ALERT_WAIT = { timeout: 70_000 };
const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const card = (page, title) => page.getByTestId('alert').filter({ hasText: title, visible: true });
const toggleOnRig = (demo, action) => fetch(new URL(`/actions/${action}`, demo.rigUrl), { method: 'POST' });

/** Keeps every sound that the page starts, so that a test can ask whether one is playing. */
function recordSounds() {
  const { play, pause } = HTMLMediaElement.prototype;
  window.playing = new Set();
  HTMLMediaElement.prototype.play = function () {
    window.playing.add(this);
    return play.call(this);
  };
  HTMLMediaElement.prototype.pause = function () {
    window.playing.delete(this);
    pause.call(this);
  };
}
const countSounds = (page) => () => page.evaluate(() => window.playing.size);

async function openLive(page, role) {
  await page.addInitScript(recordSounds);
  await signIn(page, role);
  await openWell(page, WELL, 'Live');
  await expect(page.getByRole('button', { name: /detections active/ })).toBeVisible();
}

test('an alert sounds above a dialog, is acknowledged offline, and is explained and exported', async ({
  page,
  context,
  tablet,
  demo,
}) => {
  await toggleOnRig(demo, 'pluggedChoke');
  await openLive(page, 'mpdOperator');
  await page.getByRole('button', { name: /detections active/ }).click();
  const crew = await tablet('crew');
  const [banner, crewBanner] = [page, crew].map((each) => each.getByTestId('alert-banner'));

  await expect(banner).toContainText('above the maximum of 650 psi', ALERT_WAIT);
  await expect.poll(countSounds(page)).toBe(1);
  await button(banner, 'Mute the sound').click();
  await expect.poll(countSounds(page)).toBe(0);
  await expect(page.getByRole('heading', { name: 'Detections' })).toBeVisible();
  await expectAccessible(page, 'the banner above Detections');
  await button(page, 'Close').click();

  await expect(button(crewBanner, 'Mute the sound')).toBeVisible();
  await expect(button(crewBanner, 'Acknowledge')).toHaveCount(0);
  await crewBanner.getByText(/CRITICAL/).click();
  await expect(crew).toHaveURL(/\/live$/);

  const alert = card(page, 'Back pressure above maximum');
  await context.setOffline(true);
  await button(banner, 'Acknowledge').click();
  await expect(banner).toBeHidden();
  await button(alert, 'Explain').click();
  await expect(shown(page, 'Explanation unavailable')).toBeVisible();
  await expect(crewBanner).toBeVisible();

  await context.setOffline(false);
  await page.getByRole('button', { name: /Try again|Retry/ }).click();
  await expect(page.getByTestId('cause').first()).toContainText('Plugged choke');
  await expectAccessible(page, 'an explanation');
  await button(page, 'Close').click();
  await expect(crewBanner).toBeHidden();
  await expect(card(crew, 'Back pressure above maximum')).toContainText(
    /Acknowledged \d\d:\d\d by .*operator/i,
  );

  await button(page, 'Alert history').click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  const rows = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\n');
  expect(rows.slice(1)).toEqual([
    expect.stringMatching(/,threshold,highBackPressure,critical,.*,acknowledged,/),
  ]);
  await card(page, 'Back pressure above maximum').getByText('Back pressure above maximum').click();
  await expect(page.getByTestId('chart-cursor').first()).toBeAttached();
});

test('a typed auxiliary flow shows on the flow tile, and is asked about at the next pump change', async ({
  page,
  demo,
}) => {
  await openLive(page, 'mpdOperator');
  await page.getByTestId('tile-flow').click();
  await page.getByLabel('Auxiliary flow').fill('1,5');
  await button(page, 'Save adjustment').click();
  await expect(shown(page, /decimal comma/)).toBeVisible();
  await expectAccessible(page, 'Flow balance');
  await page.getByLabel('Auxiliary flow').fill('2');
  await button(page, 'Save adjustment').click();
  await expect(page.getByTestId('tile-flow')).toContainText('typed aux 2 gpm');

  await toggleOnRig(demo, 'connection');
  await expect(button(page, 'Still right')).toBeVisible();
});

test('Test alarm sounds and stops by itself', async ({ page }) => {
  await page.addInitScript(recordSounds);
  await signIn(page, 'crew');
  await button(page, 'Settings').click();
  await button(page, 'Test alarm').click();
  await expect.poll(countSounds(page)).toBe(1);
  await expect.poll(countSounds(page)).toBe(0);
});
