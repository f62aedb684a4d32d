import { createLocalBilling } from './billing';

const SOLO = { tier: 'solo', isLapsed: false };
const TEAM = { tier: 'team', isLapsed: false };

test('only a successful purchase changes the plan', async () => {
  const billing = createLocalBilling(SOLO);
  billing.simulate('cancel');
  expect(await billing.purchase('team')).toBeNull();
  billing.simulate('failure');
  await expect(billing.purchase('team')).rejects.toThrow(/payment failed/);
  expect(await billing.getPlan()).toEqual(SOLO);

  billing.simulate('success');
  expect(await billing.purchase('team')).toEqual(TEAM);
  expect(await billing.getPlan()).toEqual(TEAM);
});

test('a lapse keeps the tier, and a restore ends it', async () => {
  const billing = createLocalBilling(TEAM);
  billing.simulate('lapse');
  expect(await billing.getPlan()).toEqual({ tier: 'team', isLapsed: true });
  expect(await billing.restore()).toEqual(TEAM);
});
