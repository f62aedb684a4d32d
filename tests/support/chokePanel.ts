import { expect, openWell } from './browser';

export const WELL = { id: 'mesa-14-2h', name: 'Mesa 14-2H' };

/** Presses one of the rig control page's buttons. */
export async function pressAtRig(demo, action, input = '') {
  const reply = await fetch(new URL(`/actions/${action}`, demo.rigUrl), { method: 'POST', body: input });
  expect(reply.status).toBe(200);
}

export async function readRigGauge(demo, label) {
  const { gauges } = await (await fetch(new URL('/state', demo.rigUrl))).json();
  return gauges.find((gauge) => gauge.label === label).value;
}

/** Opens the demo well's Live tab, and gives the choke panel's parts. */
export async function openChoke(page) {
  await openWell(page, WELL.name, 'Live');
  const panel = page.getByTestId('choke-panel');
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  await expect(panel.getByTestId('choke-setpoint')).toContainText(/\d/);

  async function review(text) {
    await panel.getByLabel('New setpoint').fill(String(text));
    await button(/^Review /).click();
  }
  return {
    panel,
    button,
    review,
    setpoint: panel.getByTestId('choke-setpoint'),
    command: panel.getByTestId('choke-command'),
    blocker: panel.getByTestId('choke-blocker'),
    dialog: page.getByRole('dialog'),
    async send(psi) {
      await review(psi);
      await button(`Confirm ${psi} psi`).click();
    },
  };
}
