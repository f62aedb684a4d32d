import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Text and controls that run past the side of the window, with no way to scroll to them. */
function findClipped() {
  const scrollsSideways = (node) =>
    node !== null && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return Array.from(document.querySelectorAll('[dir=auto], input, [role=button]'))
    .filter((node) => node.getBoundingClientRect().right > innerWidth + 1)
    .filter((node) => !node.closest('[aria-hidden=true]') && !scrollsSideways(node))
    .map((node) => node.ariaLabel ?? node.textContent);
}

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

/** Checks what is on screen against WCAG AA, and for clipping. It retries, since a dialog has little contrast while it fades in. */
export async function expectAccessible(page, label) {
  const findFaults = async () => [...(await findViolations(page)), ...(await page.evaluate(findClipped))];
  await expect.configure({ soft: true }).poll(findFaults, { message: label }).toEqual([]);
}
