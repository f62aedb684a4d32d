import { expect } from '@playwright/test';
import { expectAccessible } from './accessibility';

const STEPS = [
  { Formation: 'Lower Mesa', Top: '0', 'Pore gradient': '11.7', 'Fracture gradient': '12.8' },
  { String: 'Intermediate', Size: '9 5/8', Weight: '47', Grade: 'L-80', 'Set depth': '9,400' },
  {
    Top: '9,400',
    Bottom: '14,000',
    'Mud type': 'Oil-based',
    'Lowest density': '11.1',
    'Highest density': '11.4',
  },
];

/** From an empty Plan tab to the estimate step. */
export async function enterPlan(page, maxSurfacePsi) {
  await page.getByRole('button', { name: 'Start the plan' }).click();
  for (const step of STEPS) {
    for (const [label, text] of Object.entries(step)) {
      await page.getByRole('textbox', { name: new RegExp(`^${label}`) }).fill(text);
    }
    if (step === STEPS.at(-1)) await page.getByLabel('Maximum surface pressure').fill(String(maxSurfacePsi));
    await page.getByRole('button', { name: /Save and continue|Draft saved/ }).click();
  }
  await expect(page.getByRole('button', { name: 'Get estimate' })).toBeVisible();
}

export async function submitPlan(page) {
  await page.getByRole('tab', { name: 'Review and submit' }).click();
  await page.getByRole('button', { name: 'Submit for approval' }).click();
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await expect(page.getByTestId('plan-status')).toHaveText('submitted');
}

/** From an approver's Well List. */
export async function approvePlan(page) {
  await page.getByRole('button', { name: 'Review plan' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expectAccessible(page, 'Approve dialog');
  await page.getByRole('button', { name: 'Approve plan' }).click();
  await expect(page.getByTestId('plan-status')).toHaveText('approved');
}
