import { expect } from '@playwright/test';

// Steps on the safety screens, for browser tests and the benchmark.

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const signingHeading = (page, name) => page.getByRole('heading', { name: `${name}, please sign` });

/** Real pointer movements over the pad, one a frame. */
export async function drawOnPad(page, moves = 12) {
  const pad = page.getByTestId('signature-pad');
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await pad.boundingBox();
  const at = (along) => [
    x + width * (0.15 + 0.65 * along + 0.05 * Math.cos(along * 30)),
    y + height * (0.5 + 0.2 * Math.sin(along * 30) * Math.cos(along * 4)),
  ];
  await page.mouse.move(...at(0));
  await page.mouse.down();
  for (let move = 1; move <= moves; move++) await page.mouse.move(...at(move / moves));
  await page.mouse.up();
}

export async function signAs(page, name, moves) {
  await expect(signingHeading(page, name)).toBeVisible();
  await drawOnPad(page, moves);
  await button(page, /^(Confirm|Sign off permit)/).click();
  await expect(signingHeading(page, name)).toBeHidden();
}

/** In the open dialog that asks who signs. */
export async function addGuests(page, names) {
  for (const name of names) {
    await field(page, 'Name').fill(name);
    await button(page, 'Another guest').click();
  }
  await button(page, /^Add (\d+ people|to the list)/).click();
}

/** From a well's Safety tab. */
export async function startMeeting(page, guests) {
  await button(page, 'New meeting').click();
  await page.getByRole('checkbox', { name: 'Connections' }).click();
  await button(page, 'Continue to signing').click();
  await addGuests(page, guests);
}
