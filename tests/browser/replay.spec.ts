import path from 'node:path';
import { expect, openWell, signIn, test } from '../support/browser';

const { FIELD_DATA_DIR = '' } = process.env;

test.skip(FIELD_DATA_DIR === '', "Set FIELD_DATA_DIR: Volve's logs may not be shipped with the project.");
test.use({
  demoArgs: {
    replay: path.resolve(FIELD_DATA_DIR, 'witsml/logs/volve_F-4_Hydraulics_2.xml'),
    from: '2016-10-05T08:00:00Z',
    speed: 6,
  },
});

test('a real Volve log streams to the chart, with its 1,676.5 psi standpipe peak', async ({ page }) => {
  await signIn(page, 'mpdOperator');
  await openWell(page, 'Mesa 14-2H', 'Live');
  await expect(page.getByTestId('tile-spp')).toContainText(/\d psi/);

  // The peak comes six minutes into the log, so one minute into the replay.
  const standpipe = page.getByTestId('track-sppPsi');
  await expect(standpipe).toContainText('high 1,676.5', { timeout: 90_000 });
  await expect(page.getByTestId('chart-line-sppPsi')).toBeAttached();
  await expect(page.getByTestId('feed-status')).toBeHidden();
  await page.getByRole('radio', { name: '24 h' }).click();
  await expect(standpipe).toContainText('high 1,676.5');

  for (const lacking of ['tile-sbp', 'track-sbpPsi', 'tile-bhp']) {
    await expect(page.getByTestId(lacking)).toContainText('—');
  }
});
