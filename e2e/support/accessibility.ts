import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { waitForIdle } from './waitForIdle';

async function listAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Text that crosses a side of the window, outside the two views that scroll horizontally. */
function listClippedTexts(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]').evaluateAll(texts =>
    texts
      .filter(text => !text.closest('[aria-label=Day], [aria-label=Timeline], [aria-hidden=true]'))
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map(text => `clipped: ${text.textContent}`),
  );
}

export async function expectAccessibleScreen(page: Page): Promise<void> {
  await waitForIdle(page);
  expect([...(await listAxeViolations(page)), ...(await listClippedTexts(page))]).toEqual([]);
}
