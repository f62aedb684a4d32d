import { expectAccessible } from '../support/accessibility';
import { expect, openWell, shown, signIn, test } from '../support/browser';
import { approvePlan, enterPlan, submitPlan } from '../support/planning';
import { wellFields } from '../support/server';

test('check 11: a rejected plan returns to Draft, and the engineer sees the comment', async ({
  page,
  tablet,
}) => {
  await signIn(page, 'engineer');
  await openWell(page, 'Coyote 7-2', 'Plan');
  await expect(page.getByTestId('plan-status')).toHaveText('submitted');

  const approver = await tablet('approver');
  await approver.getByRole('button', { name: 'Review plan' }).click();
  await approver.getByRole('button', { name: 'Reject', exact: true }).click();
  await approver.getByRole('button', { name: 'Reject plan' }).click();
  await expect(shown(approver, 'Say why the plan is rejected.')).toBeVisible();
  await expectAccessible(approver, 'Reject dialog');
  await approver.getByLabel('Comment').fill('Set the intermediate string deeper.');
  await approver.getByRole('button', { name: 'Reject plan' }).click();

  await expect(shown(page, 'Set the intermediate string deeper.')).toBeVisible();
  await expect(shown(page, 'revision 1 · draft')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Formation' }).first()).toBeEditable();

  const rows = page.getByTestId('plan-row');
  await page.getByRole('button', { name: 'Remove formation 1' }).click();
  await expect(page.getByRole('dialog')).toContainText('Red beds');
  await expectAccessible(page, 'Remove row dialog');
  await page.getByRole('button', { name: 'Keep' }).click();
  await expect(rows).toHaveCount(4);
  await page.getByRole('button', { name: 'Remove formation 1' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(rows).toHaveCount(3);

  await expect(shown(approver, 'If you change this draft, another approver must decide')).toBeVisible();
  await approver.getByRole('button', { name: 'Edit the draft' }).click();
  await expect(approver.getByRole('textbox', { name: 'Formation' }).first()).toBeEditable();
});

test.describe('on a new well', () => {
  test.use({ demoArgs: '--empty' });

  test('a plan is drafted offline, estimated after a retry, approved and revised', async ({
    page,
    context,
    demo,
    tablet,
  }) => {
    const { name } = await (await demo.as('engineer')).save('well', wellFields());
    await signIn(page, 'engineer');
    await openWell(page, name, 'Plan');
    await context.setOffline(true);
    await enterPlan(page, 650);
    await page.getByRole('button', { name: 'Get estimate' }).click();
    await expect(shown(page, 'Estimate unavailable')).toBeVisible();
    await expectAccessible(page, 'Failed estimate');

    await context.setOffline(false);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(shown(page, 'You have no completed wells in USD')).toBeVisible();
    await submitPlan(page);

    const operator = await tablet('mpdOperator');
    await approvePlan(await tablet('approver'));
    await expect(shown(operator, 'The maximum back pressure is 650 psi')).toBeVisible();

    await page.getByRole('button', { name: 'New revision' }).click();
    await expect(shown(page, 'Revision 1 stays in force')).toBeVisible();
    await page.getByRole('textbox', { name: 'Pore gradient' }).fill('0.61');
    await page.getByRole('button', { name: 'Save and continue' }).click();
    await expect(shown(page, 'To convert psi/ft')).toBeVisible();

    await page.setViewportSize({ width: 390, height: 560 });
    await page.getByRole('textbox', { name: 'Pore gradient' }).fill('11.9');
    await page.getByRole('button', { name: 'Save and continue' }).click();
    await expect(page.getByRole('tab', { name: 'Casing', selected: true })).toBeInViewport();
    await page.getByRole('tab', { name: 'Review and submit' }).click();
    await expect(shown(page, 'Formation Lower Mesa, pore gradient: 11.7 → 11.9 ppg')).toBeVisible();
    await page.getByRole('button', { name: 'Submit for approval' }).click();
    await expectAccessible(page, 'Submit dialog');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Revision: ' }).click();
    await page.getByRole('radio', { name: 'Revision 1 · approved' }).click();
    await expect(page.getByTestId('plan-status')).toHaveText('approved');
  });
});
