import type { Page } from '@playwright/test';
import { PIER } from '~/test/marks';
import { expect, test } from './support/test';
import { getDayChips, getReadout, getScroller, openTimeline, readHour } from './support/timeline';

/** Opens tomorrow, and counts the scroll events on the way. */
async function countScrollsToTomorrow(page: Page): Promise<number> {
  await openTimeline(page, PIER);
  await expect(getReadout(page)).toContainText(/LW 13:19.*gusts \d.*16:22/);
  await readHour(page, 12);
  const counter = await getScroller(page).evaluateHandle(element => {
    const state = { count: 0 };
    element.addEventListener('scroll', () => (state.count += 1));
    return state;
  });
  await getDayChips(page).last().click();
  await expect(getReadout(page)).toContainText('Sat 12:00');
  return (await counter.jsonValue()).count;
}

test('the timeline animates to another day', async ({ page }) => {
  expect(await countScrollsToTomorrow(page)).toBeGreaterThan(1);
});

test('with reduced motion the timeline jumps to another day', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await countScrollsToTomorrow(page)).toBe(1);
});
