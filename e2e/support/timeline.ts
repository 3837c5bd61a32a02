import { expect, type Page } from '@playwright/test';
import type { Mark } from '~/features/mark';
import { HOUR_WIDTH } from '~/features/timeline/model/layout';
import { openApp, type AppOptions } from './app';

export function getReadout(page: Page) {
  return page.getByRole('region', { name: 'Read-out' });
}

export function getDayChips(page: Page) {
  return page.getByRole('radiogroup', { name: 'Day', exact: true }).getByRole('radio');
}

export function getScroller(page: Page) {
  return page.getByRole('group', { name: 'Timeline' });
}

/** Opens a mark from the Marks list. */
export async function openMark(page: Page, name: string): Promise<void> {
  await page
    .getByRole('main')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

/** Starts the app with one saved mark, and opens its timeline. */
export async function openTimeline(
  page: Page,
  mark: Mark,
  options: AppOptions = {},
): Promise<void> {
  await openApp(page, { ...options, tables: { marks: [mark], ...options.tables } });
  await openMark(page, mark.name);
}

/** Scrolls to an hour counted from the first midnight. */
export async function scrollToHour(page: Page, hourIndex: number): Promise<void> {
  await getScroller(page).evaluate((element, offset) => {
    element.scrollLeft = offset;
  }, hourIndex * HOUR_WIDTH);
}

/** Scrolls to an hour, and returns what a screen reader says of it. */
export async function readHour(page: Page, hourIndex: number): Promise<string> {
  const slider = page.getByRole('slider');
  // Retried, because the chart restores its own offset while its replies are still arriving.
  await expect(async () => {
    await scrollToHour(page, hourIndex);
    await expect(slider).toHaveAttribute('aria-valuenow', String(hourIndex), { timeout: 2000 });
  }).toPass();
  return (await slider.getAttribute('aria-valuetext')) ?? '';
}
