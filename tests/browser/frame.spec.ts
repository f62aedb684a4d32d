import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, SIZES, test } from '../support/browser';
import { wellFields } from '../support/server';

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app starts at a deep address after the server has gone', async ({ page, demo }) => {
    await signIn(page, 'costController');
    await openWell(page, 'Mesa 14-2H', 'Cost');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await demo.stop();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Mesa 14-2H' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Cost', exact: true, selected: true })).toBeVisible();
    await expect(page.getByTestId('sync-dot')).toContainText('Offline');
  });
});

test("neither the header's arrow nor the browser's loses typed input without asking", async ({ page }) => {
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const name = page.getByLabel('Name', { exact: true });
  await signIn(page, 'engineer');
  await press('Add well');
  await name.fill('Butte 3');

  await press('Back');
  await expectAccessible(page, 'Unsaved input dialog');
  await press('Keep editing');
  // As the browser's button does it. page.goBack() would wait for a navigation that never comes.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await press('Keep editing');
  await expect(name).toHaveValue('Butte 3');

  await press('Back');
  await press('Discard');
  await expect(shown(page, 'Mesa 14-2H')).toBeVisible();
});

test("a phone's header keeps the number at the end of a long well name, and follows a rename", async ({
  page,
  demo,
}) => {
  const name = 'University Lands 42-17 Wolfcamp B Unit 1204H';
  const engineer = await demo.as('engineer');
  const well = await engineer.save('well', wellFields({ name }));
  await page.setViewportSize(SIZES.phone);
  await signIn(page, 'crew');
  await openWell(page, name, 'Live');
  await expect(page.getByRole('heading', { name }).getByText('1204H', { exact: true })).toBeInViewport({
    ratio: 1,
  });
  await expectAccessible(page, 'a long name on a phone');

  await engineer.save('well', { ...well, name: 'Butte 3' });
  await expect(page.getByRole('heading', { name: 'Butte 3' })).toBeVisible();
});
