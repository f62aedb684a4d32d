import { expect, shown, signIn, test } from '../support/browser';
import { openChoke, readRigGauge, WELL } from '../support/chokePanel';
import { approvePlan, enterPlan, submitPlan } from '../support/planning';

const MAX_SURFACE_PSI = 480;

test.use({ demoArgs: '--empty' });

test('on an empty server a well is created, planned, approved and connected, and takes a setpoint', async ({
  page,
  demo,
  tablet,
}) => {
  test.slow();
  const press = (name) => page.getByRole('button', { name, exact: true }).first().click();
  async function fill(values) {
    for (const [label, value] of Object.entries(values))
      await page.getByLabel(label, { exact: true }).fill(value);
  }

  await test.step('the engineer creates and plans the well', async () => {
    await signIn(page, 'engineer');
    await press('Add well');
    await fill({
      Name: WELL.name,
      'Spud date': '2026-03-01',
      'Planned TD': '14,000',
      'AFE total': '5,000,000',
    });
    await press('Save well');
    await page.getByRole('tab', { name: 'Plan' }).click();
    await enterPlan(page, MAX_SURFACE_PSI);
    await submitPlan(page);
  });

  await test.step('the approver approves it', async () => {
    const approver = await tablet('approver');
    await approvePlan(approver);
    await expect(page.getByTestId('plan-status')).toHaveText('approved');
    await approver.close();
  });

  await test.step('the engineer connects the feed and arms the PLC', async () => {
    const [, user, password] = /\(user (\S+), password (\S+)\)/.exec(demo.readOutput());
    await page.getByRole('tab', { name: 'Live' }).click();
    await press('WITSML feed');
    await fill({ 'Store address': demo.storeUrl, User: user, Password: password });
    await press('Test connection');
    await press('Save feed');
    await press('Watch live');

    const [host, port] = demo.plcAddress.split(':');
    await press('Choke PLC');
    await fill({ Host: host, Port: port });
    await press('Save settings');
    await press('Arm');
    await page.getByRole('checkbox', { name: 'MPD operator' }).check();
    await fill({ "Setpoint on the rig's panel": '320' });
    await press('Check and arm');
    await expect(shown(page, /^Armed .*Operators: MPD operator/)).toBeVisible();
  });

  await test.step("the operator can send a setpoint up to the plan's maximum, and no higher", async () => {
    const choke = await openChoke(await tablet('mpdOperator'));
    await choke.panel.getByLabel('New setpoint').fill(String(MAX_SURFACE_PSI + 1));
    await choke.button(/^Review /).click();
    await expect(choke.panel).toContainText(
      new RegExp(`maximum.*${MAX_SURFACE_PSI}|${MAX_SURFACE_PSI}.*maximum`),
    );
    await expect(choke.dialog).toBeHidden();

    await choke.send(420);
    await expect(choke.command).toContainText('Acked');
    await expect(choke.setpoint).toHaveText('420 psi');
    expect(await readRigGauge(demo, 'Writes received')).toBe('1');
  });
});
