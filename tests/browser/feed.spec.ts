import { startWitsmlStore } from '../../rig/store';
import { expectAccessible } from '../support/accessibility';
import { expect, shown, signIn, test } from '../support/browser';
import { wellFields } from '../support/server';

const HOUR_MS = 3_600_000;
const CURVES = [
  { mnemonic: 'GS_SPPA', unit: 'kPa', description: 'Standpipe' },
  { mnemonic: 'CHKP', unit: 'bar' },
  { mnemonic: 'MFIA', unit: 'L/min' },
  { mnemonic: 'MFOA', unit: 'L/min' },
  { mnemonic: 'TANKS', unit: '' },
];

test('an engineer connects a store whose clock is an hour fast, changes the feed and disconnects it', async ({
  page,
  demo,
}) => {
  const store = await startWitsmlStore({ curves: CURVES, quirks: { versions: ['1.3.1.1'], maxRows: 50 } });
  const addRow = (ageMs) => {
    const time = Date.now() + HOUR_MS - ageMs;
    store.appendRow({
      time,
      stamp: new Date(time).toISOString(),
      cells: ['20000', '30', `${2000 + (time % 7)}`, '0', '80'],
    });
  };
  for (let ageS = 60; ageS >= 0; ageS -= 1) addRow(ageS * 1000);
  const timer = setInterval(addRow, 1000, 0);
  const button = (name) => page.getByRole('button', { name });
  const choose = async (channel, curve) => {
    await button(new RegExp(`^${channel}:`)).click();
    await page.getByRole('radio', { name: curve }).click();
  };

  try {
    const well = await (await demo.as('engineer')).save('well', wellFields({ name: 'Butte 3' }));
    await signIn(page, 'engineer');
    await expect(shown(page, 'Butte 3')).toBeVisible();
    await page.goto(`/wells/${well.id}/feed`);

    await page.getByLabel('Store address').fill(` ${store.url} `);
    await page.getByLabel('User', { exact: true }).fill(store.feed.username);
    await page.getByLabel('Password', { exact: true }).fill('wrong');
    await button('Test connection').click();
    await expect(shown(page, 'The store refused the user name or password.')).toBeVisible();
    await page.getByLabel('Password', { exact: true }).fill(store.feed.password);
    await button('Test connection').click();

    await expect(shown(page, 'WITSML 1.3.1.1')).toBeVisible();
    await expect(page.getByTestId('channel-sppPsi')).toContainText('2,900.8 psi');
    await expect(page.getByTestId('channel-flowOutGpm')).toContainText('Flat at 0');
    await expect(shown(page, "ahead of the server's clock")).toBeVisible();
    await button('Offset the clock by -3,600 s').click();
    await expect(shown(page, "ahead of the server's clock")).toBeHidden();

    await choose('Pit volume', 'MFIA');
    await expect(page.getByTestId('channel-pitBbl')).toContainText('not a known unit of volume');
    await expectAccessible(page, 'the channels');
    await choose('Pit volume', 'TANKS');
    await page.getByRole('radio', { name: 'm3', exact: true }).click();
    await expect(page.getByTestId('channel-pitBbl')).toContainText('503.2 bbl');
    await button('Save feed').click();
    await expect(shown(page, 'Receiving')).toBeVisible();
    await expect(shown(page, '435.1 psi')).toBeVisible();

    await button('Change feed').click();
    await button('Test connection').click();
    await expect(page.getByTestId('channel-pitBbl')).toContainText('503.2 bbl');
    await page.getByRole('radio', { name: '1 s' }).click();
    await button('Save feed').click();
    await expect(shown(page, 'Asked every')).toBeVisible();

    store.setPaused(true);
    await expect(shown(page, 'HTTP 503')).toBeVisible();
    await button('Disconnect').click();
    await expectAccessible(page, 'Disconnect');
    await button('Disconnect feed').click();
    await expect(page.getByLabel('Store address')).toHaveValue('');
  } finally {
    clearInterval(timer);
    await store.close();
  }
});
