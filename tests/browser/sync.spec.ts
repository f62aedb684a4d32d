import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, test } from '../support/browser';
import { dollars, makeReport } from '../support/costs';
import { wellFields } from '../support/server';

test.use({ demoArgs: '--empty', serviceWorkers: 'allow' });

const dot = (page) => page.getByTestId('sync-dot').filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function openCosts(page, demo, withReport) {
  const office = await demo.as('engineer');
  const well = await office.save('well', wellFields({ spudDate: '2026-03-01' }));
  if (withReport)
    await office.save('dailyCost', makeReport(1, [0, 500], { mud: dollars(10_000) }, { wellId: well.id }));
  await signIn(page, 'costController');
  await openWell(page, well.name, 'Cost');
  await expect(dot(page)).toContainText('Online');
  return office;
}

async function enterReport(page, mud) {
  await openTab(page, 'Input');
  await page.getByLabel('Depth out').fill('1,500');
  await page.getByLabel(/^Mud/).fill(mud);
  await page.getByRole('button', { name: 'Save report' }).click();
}

test('check 5: a cost added offline is pushed once, and the dot goes red, amber, green', async ({
  page,
  context,
  demo,
}) => {
  const office = await openCosts(page, demo);
  await context.setOffline(true);
  await expect(dot(page)).toContainText('Offline');
  await enterReport(page, '10,000');
  await expect(dot(page)).toContainText('Offline · 1 to send');

  await openTab(page, 'Sync');
  await dot(page).evaluate((element) => {
    window.words = ['Offline'];
    new MutationObserver(() => {
      const [word] = /Offline|Syncing|Online/.exec(element.textContent);
      if (word !== window.words.at(-1)) window.words.push(word);
    }).observe(element, { subtree: true, characterData: true, childList: true });
  });
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Full sync' }).click();

  await expect
    .poll(() => page.evaluate(() => window.words.slice(0, 3)))
    .toEqual(['Offline', 'Syncing', 'Online']);
  await expect(page.getByTestId('sync-log').first()).toContainText(/pushed 1 .*ok/i);
  expect(await office.pull('dailyCost')).toMatchObject([{ amounts: { mud: dollars(10_000) } }]);
});

test('check 6: a record edited on the server replaces the local one, and the history logs one conflict', async ({
  page,
  context,
  demo,
}) => {
  await openCosts(page, demo, true);
  await context.setOffline(true);
  await openTab(page, 'Input');
  await page.getByRole('button', { name: /^Edit/ }).last().click();
  await page.getByRole('dialog').getByLabel(/^Mud/).fill('25,000');
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(dot(page)).toContainText('1 to send');

  expect((await fetch(`${demo.rigUrl}/actions/editReport`, { method: 'POST' })).ok).toBe(true);
  await openTab(page, 'Sync');
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Full sync' }).click();

  await expect(page.getByTestId('sync-log').first()).toContainText('conflicts 1');
  await expect(page.getByTestId('not-applied')).toContainText(/Mud\$25,000\$[\d,]+/);
  await expect(page.getByTestId('not-applied')).not.toContainText('Depth in');
  await expectAccessible(page, 'Not applied');
  await openTab(page, 'Overview');
  await expect(shown(page, '$11,000').first()).toBeVisible();

  await openTab(page, 'Sync');
  await page.getByRole('button', { name: 'Apply again' }).click();
  await openTab(page, 'Overview');
  await expect(shown(page, '$25,000').first()).toBeVisible();
});

test('the app starts offline with its unsent work, which then reaches another tablet unasked', async ({
  page,
  context,
  demo,
  tablet,
}) => {
  await openCosts(page, demo);
  const other = await tablet('admin');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await enterReport(page, '2,500,000');
  await expect(dot(page)).toContainText('1 to send');

  await page.reload();
  await expect(dot(page)).toContainText('Offline · 1 to send');
  await context.setOffline(false);
  await expect(shown(other, '50%')).toBeVisible();
});

test('all seven members can sign in on one browser, one after another', async ({ page }) => {
  for (const role of ['admin', 'engineer', 'approver', 'mpdOperator', 'costController', 'hse', 'crew']) {
    await signIn(page, role);
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  }
});

test('a page that finds the data held waits for it, or says so and opens on a retry', async ({
  page,
  context,
}) => {
  await signIn(page, 'engineer');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();

  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(second.getByText('open in another tab')).toBeHidden();
  await page.close();
  await expect(second.getByRole('heading', { name: 'Wells', exact: true })).toBeVisible();
});
