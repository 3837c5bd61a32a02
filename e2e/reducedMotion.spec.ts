import type { Page } from '@playwright/test';
import { PIER } from '~/test/marks';
import { expect, test } from './support/test';
import { getDayChips, getReadout, getScroller, openTimeline, readHour } from './support/timeline';

/** Opens tomorrow, and returns the scroll behaviour that the timeline requested from the browser. */
async function getScrollBehaviorToTomorrow(page: Page): Promise<ScrollBehavior | undefined> {
  await openTimeline(page, PIER);
  await expect(getReadout(page)).toContainText(/LW 13:19.*gusts \d.*16:22/);
  await readHour(page, 12);
  const requests = await getScroller(page).evaluateHandle(element => {
    const recorded: ScrollToOptions[] = [];
    const scroll = element.scroll.bind(element);
    Object.assign(element, {
      scroll(options: ScrollToOptions) {
        recorded.push(options);
        scroll(options);
      },
    });
    return recorded;
  });
  await getDayChips(page).last().click();
  await expect(getReadout(page)).toContainText('Sat 12:00');
  return (await requests.jsonValue()).at(-1)?.behavior;
}

test('the timeline animates to another day', async ({ page }) => {
  expect(await getScrollBehaviorToTomorrow(page)).toBe('smooth');
});

test('with reduced motion the timeline jumps to another day', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await getScrollBehaviorToTomorrow(page)).toBe('auto');
});
