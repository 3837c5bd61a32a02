import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { waitForIdle } from './waitForIdle';

export async function expectNoAxeViolations(page: Page): Promise<void> {
  await waitForIdle(page);
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ resultTypes: ['violations'] })",
  );
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect(findings).toEqual([]);
}
