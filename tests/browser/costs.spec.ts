import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, test } from '../support/browser';

const REPORT_SECTIONS = [
  'Well summary',
  'AFE comparison',
  'Daily breakdown',
  'Cost per foot by section',
  'NPT summary',
  'Cumulative curves',
  'Variance analysis',
];

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page, name) =>
  page.getByRole('tablist', { name: 'Cost dashboard' }).getByRole('tab', { name, exact: true }).click();
const goBack = (page) => button(page, 'Back').click();

async function fill(scope, values) {
  for (const [label, value] of Object.entries(values))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

async function download(page) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
  return { name: file.suggestedFilename(), content: readFileSync(await file.path(), 'utf8') };
}

test.describe('on an empty server', () => {
  test.use({ demoArgs: '--empty' });

  async function createWell(page) {
    await button(page, 'Add well').click();
    await fill(page, {
      Name: 'Wildcat 1',
      'Spud date': '2026-03-01',
      'Planned TD': '10,000',
      'AFE total': '5,000,000',
    });
    await button(page, 'Save well').click();
    await expect(page).toHaveURL(/\/live$/);
  }

  async function enterFirstDay(page) {
    await signIn(page, 'engineer');
    await createWell(page);
    await page.getByRole('tab', { name: 'Cost' }).click();
    await openTab(page, 'Input');
    await fill(page, { 'Depth in': '1,000', 'Depth out': '1,500', 'Rig rate': '40,000', Mud: '$10,000' });
    await expect(page.getByTestId('daily-total')).toHaveText('$50,000');
    await button(page, 'Save report').click();
    await expect(page.getByLabel('Report date')).toHaveValue('2026-03-02');
  }

  test('check 1: the empty list, then a new well with a 0% green bar', async ({ page }) => {
    await signIn(page, 'engineer');
    await expect(shown(page, 'No wells yet — create your first well.')).toBeVisible();
    await createWell(page);
    await goBack(page);
    await expect(button(page, 'Wildcat 1')).toContainText('$0 of $5.00M AFE0%');
    await expect(page.getByTestId('afe-bar-green')).toHaveCSS('background-color', 'rgb(30, 132, 73)');
  });

  test('check 2: a day of 50,000 over 500 ft shows 100 a foot', async ({ page }) => {
    await enterFirstDay(page);
    await expect(page.getByLabel('Depth in')).toHaveValue('1500');
    await openTab(page, 'Overview');
    await expect(page.getByTestId('cumulative-cost')).toHaveText('$50,000');
    await expect(page.getByTestId('cost-per-foot')).toContainText('$100');
    await goBack(page);
    await expect(button(page, 'Wildcat 1')).toContainText('$50k of $5.00M AFE');
  });

  test('check 3: a second report on the same date is refused, and nothing is saved', async ({ page }) => {
    await enterFirstDay(page);
    await fill(page, { 'Report date': '2026-03-01', 'Depth out': '2000', Fuel: '7,000' });
    await button(page, 'Save report').click();
    await expect(shown(page, 'This well already has a report for that date')).toBeVisible();
    await openTab(page, 'Overview');
    await expect(page.getByTestId('cumulative-cost')).toHaveText('$50,000');
    await openTab(page, 'Input');
    await expect(page.getByLabel('Fuel', { exact: true })).toHaveValue('7,000');
  });

  test('check 4: sample data loads 20 days, never syncs, and is removed', async ({ page, demo }) => {
    await signIn(page, 'engineer');
    await createWell(page);
    await page.getByRole('tab', { name: 'Cost' }).click();
    await openTab(page, 'Input');
    await button(page, 'Load sample data').click();
    const samples = page.getByRole('table', { name: 'Daily reports' }).getByText('Sample');
    await expect(samples).toHaveCount(20);

    await fill(page, { 'Depth out': '300', Mud: '1' });
    await button(page, 'Save report').click();
    await expect(samples).toHaveCount(19);
    const server = await demo.as('engineer');
    await expect.poll(async () => (await server.pull('dailyCost')).length).toBe(1);
    expect(await server.pull('nptEvent')).toEqual([]);

    await button(page, 'Remove sample data').click();
    await expect(shown(page, 'Sample')).toHaveCount(0);
    await expect(shown(page, '1 day', { exact: true })).toBeVisible();
  });

  test('reports and NPT events are edited and deleted', async ({ page }) => {
    await enterFirstDay(page);
    await fill(page, { Hours: '20', Description: 'Pump repair' });
    await button(page, 'Save NPT event').click();
    await expect(page.getByRole('table', { name: 'NPT events' })).toContainText('Pump repair');
    await fill(page, { Hours: '4.5' });
    await page.getByRole('button', { name: /^Save NPT event$/ }).click();
    await expect(shown(page, 'a day holds no more than 24 hours')).toBeVisible();

    await button(page, 'Edit the report of 1 Mar 2026').click();
    await fill(page.getByRole('dialog'), { Mud: '12,000.50' });
    await expectAccessible(page, 'Edit dialog');
    await button(page, 'Save changes').click();
    await expect(page.getByRole('table', { name: 'Daily reports' })).toContainText('$52,000.50');
    await button(page, 'Edit the report of 1 Mar 2026').click();
    await button(page, 'Delete').click();
    await page
      .getByRole('dialog', { name: /^Delete/ })
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(shown(page, 'No daily reports yet.')).toBeVisible();
    await expect(page.getByLabel('Report date')).toHaveValue('2026-03-01');
  });
});

test('check 7: Compare takes two or three wells and names one winner', async ({ page }) => {
  await signIn(page, 'engineer');
  await openWell(page, 'Mesa 14-3H', 'Cost');
  await openTab(page, 'Compare');
  const toggle = (name) => page.getByRole('checkbox', { name }).click();
  await expect(button(page, 'Compare')).toBeDisabled();
  for (const name of ['Mesa 14-1H', 'Coyote 6-4', 'Coyote 7-1']) await toggle(name);
  await expect(shown(page, '4 wells selected')).toBeVisible();
  await expect(button(page, 'Compare')).toBeDisabled();
  await toggle('Coyote 7-1');
  await button(page, 'Compare').click();
  await expect(page.getByRole('table', { name: 'Rankings' }).getByRole('row')).toHaveCount(7);
  await expectAccessible(page, 'Comparison');
  await expect(shown(page, 'Overall winner')).toHaveCount(1);
  await expect(shown(page, 'Not yet completed: Mesa 14-3H.')).toBeVisible();
});

test('check 8: the CSV preview lists seven sections and is shared as a .csv file', async ({
  page,
  context,
}) => {
  await signIn(page, 'costController');
  await openWell(page, 'Mesa 14-1H', 'Cost');
  await expect(page.getByTestId('afe-bar-red').filter({ visible: true })).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Report');
  await page.getByRole('radio', { name: 'CSV' }).click();
  await button(page, 'Preview').click();
  await expect(page.getByTestId('report-preview').getByRole('heading')).toHaveText(REPORT_SECTIONS);
  await expectAccessible(page, 'Report preview');
  const { name, content } = await download(page);
  expect(name).toMatch(/^Mesa 14-1H cost report .*\.csv$/);
  const titles = parse(content, { bom: true }).map(([first]) => first);
  expect(titles.filter((title) => REPORT_SECTIONS.includes(title))).toEqual(REPORT_SECTIONS);
});

test('the forecast says when it is unavailable, and a retry brings it', async ({ page, context }) => {
  await signIn(page, 'costController');
  await openWell(page, 'Mesa 14-3H', 'Cost');
  await expect(page.getByTestId('cumulative-cost')).toContainText('$4,5');
  await context.setOffline(true);
  await openTab(page, 'AI Forecast');
  await expect(shown(page, 'Estimate unavailable')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await expect(shown(page, 'Projected final cost')).toBeVisible();
  await expect(shown(page, '1,398 ft remain')).toBeVisible();
});

test("an admin moves a boundary between a well's sections, then archives it", async ({ page, demo }) => {
  await signIn(page, 'admin');
  await openWell(page, 'Coyote 7-1', 'Cost');
  await button(page, 'Edit well').click();
  await fill(page.getByRole('group', { name: 'Section 1' }), { Bottom: '3,300' });
  await button(page, 'Save well').click();
  await expect(shown(page, 'These depths overlap the section "Surface".')).toBeVisible();
  await fill(page.getByRole('group', { name: 'Section 2' }), { Top: '3,300' });
  await button(page, 'Save well').click();
  const server = await demo.as('admin');
  const countAtBoundary = async () =>
    (await server.pull('holeSection')).filter(({ topFt, bottomFt }) => topFt === 3300 || bottomFt === 3300)
      .length;
  await expect.poll(countAtBoundary).toBe(2);

  await button(page, 'Edit well').click();
  await button(page, 'Archive well').click();
  await expectAccessible(page, 'Archive dialog');
  await button(page, 'Archive').click();
  await expect(button(page, 'Coyote 7-1')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Archived 1' }).click();
  await expect(button(page, 'Coyote 7-1')).toBeVisible();
});

test('a severe incident shows its deadlines and reaches the OSHA log', async ({ page }) => {
  await signIn(page, 'hse');
  await openWell(page, 'Coyote 7-1', 'Safety');
  const safetyTab = page.url();
  await page.goto(safetyTab.replace(/safety$/, 'incident/new'));
  await page.getByRole('radio', { name: 'Injury' }).click();
  await page.getByRole('radio', { name: 'Severe' }).click();
  await expect(shown(page, 'within 8 hours')).toBeVisible();
  await fill(page, { Description: '=Caught a hand in the tongs', "Injured person's role": 'Floorhand' });
  await page.getByRole('switch', { name: 'OSHA recordable' }).click();
  await button(page, 'Save incident').click();
  await expect(page).toHaveURL(safetyTab);

  await page.goto(safetyTab.replace(/safety$/, 'osha'));
  await button(page, 'Preview').click();
  await expect(page.getByRole('table', { name: 'Incomplete entries' })).toContainText(
    'name, where it happened, outcome',
  );
  expect((await download(page)).content).toContain(",'=Caught a hand in the tongs,");
});
