import { readdirSync } from 'node:fs';
import { expectAccessible } from '../support/accessibility';
import { expect, signIn, SIZES, test } from '../support/browser';

const WELL = '/wells/mesa-14-2h';
const COST_TABS = [
  'input',
  'overview',
  'breakdown',
  'cumulative',
  'per-foot',
  'npt',
  'forecast',
  'sync',
  'report',
  'compare',
];

/** Every screen, under a role that may open it. `[name]` stands for one of the demo's records. */
const TOURS = {
  nobody: ['/sign-in', '/setup', '/invite'],
  admin: ['/', '/settings', '/sync', '/team', '/audit', '/wells/new', `${WELL}/edit`, '/no-such-page'],
  engineer: ['plan', 'feed', 'plc'].map((page) => `${WELL}/${page}`),
  mpdOperator: ['live', 'alerts', 'commands', 'handover'].map((page) => `${WELL}/${page}`),
  costController: COST_TABS.map((tab) => `${WELL}/cost?tab=${tab}`),
  hse: [
    'safety',
    'safety/new?kind=jsa',
    'safety/[docId]',
    'safety/edit?docId=[docId]',
    'safety/attendance',
    'incident/[incidentId]',
    'osha',
  ].map((page) => `${WELL}/${page}`),
};
const VIEWS = [
  ['landscape', 'light'],
  ['portrait', 'dark'],
  ['phone', 'light'],
];

async function findDemoIds(demo) {
  const hse = await demo.as('hse');
  const firstId = async (entity) => (await hse.pull(entity)).find(({ wellId }) => WELL.endsWith(wellId)).id;
  return { docId: await firstId('safetyDoc'), incidentId: await firstId('incident') };
}

for (const [role, paths] of Object.entries(TOURS)) {
  test(`the screens of ${role} are accessible and unclipped at three sizes, by day and night`, async ({
    page,
    demo,
  }, testInfo) => {
    test.slow();
    const ids = await findDemoIds(demo);
    if (role !== 'nobody') await signIn(page, role);

    for (const path of paths) {
      await page.goto(path.replace(/\[(\w+)\]/, (_, name) => ids[name]));
      await expect(page.getByRole('heading').first()).toBeVisible();
      if (role !== 'nobody')
        await expect(page.getByRole('button', { name: 'Sync status: Online' })).toBeVisible();
      await expect(page.getByTestId('loading')).toHaveCount(0);

      for (const [size, colorScheme] of VIEWS) {
        await page.setViewportSize(SIZES[size]);
        await page.emulateMedia({ colorScheme });
        // Kept in test-results/, for looking over a change to the shared parts.
        await page.screenshot({
          path: testInfo.outputPath(`${path.replace(WELL, '').replace(/\W+/g, '-')}.${size}.png`.slice(1)),
        });
        await expectAccessible(page, `${path}, ${size}`);
      }
    }
  });
}

test('the tours leave out no screen', () => {
  const toured = Object.values(TOURS).flatMap((paths) =>
    paths.map((path) => path.replace(WELL, '/wells/[wellId]').split('?')[0]),
  );
  const routes = readdirSync(`${__dirname}/../../app`, { recursive: true })
    .filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, '')}`);
  // Well Home only leads on to the Live tab.
  expect(routes.filter((route) => !toured.includes(route))).toEqual(['/wells/[wellId]']);
});
