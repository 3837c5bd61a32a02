import type { Page } from '@playwright/test';
import type { Mark } from '~/features/mark';
import type { FishingWindow } from '~/features/planner/model/fishingWindow';
import type { PlannerPrefs } from '~/features/planner/model/plannerPrefs';
import { createTestWindow, SATURDAY } from '~/test/fishingWindows';
import { PIER } from '~/test/marks';
import { getButton, openApp, openSection, type AppOptions } from './app';

export interface PlannerOptions extends Omit<AppOptions, 'tables'> {
  marks?: Mark[];
  windows?: FishingWindow[];
  prefs?: Partial<PlannerPrefs>;
}

/** Opens the planner on Plus. By default it plans Saturdays from 05:00 to 09:00 at `PIER`. */
export async function openPlanner(page: Page, options: PlannerOptions = {}): Promise<void> {
  const {
    marks = [PIER],
    windows = [createTestWindow('05:00', '09:00', [SATURDAY])],
    prefs = {},
    ...appOptions
  } = options;
  const tables = { marks, 'fishing-windows': windows, 'planner-prefs': [prefs] };
  await openApp(page, { tier: 'plus', tables, ...appOptions });
  await openSection(page, 'Planner');
}

export function getMatches(page: Page) {
  return page.getByRole('list', { name: 'Closest matches' }).getByRole('listitem');
}

export function getComparedMarks(page: Page) {
  return page.getByRole('group', { name: 'Compared marks' }).getByRole('button');
}

/** On Compare marks, finds each mark by search, then picks the day. */
export async function chooseComparison(
  page: Page,
  markNames: string[],
  dayName: string,
): Promise<void> {
  await getButton(page, /^Choose marks/).click();
  for (const name of markNames) {
    await page.getByRole('dialog').getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
  }
  await getButton(page, `Compare ${markNames.length} marks`).click();
  await getButton(page, /^Choose a day/).click();
  await page.getByRole('dialog').getByRole('button', { name: dayName }).click();
}

/** Pages to the last month, and returns the name of each day that has a fill badge. */
export async function listBadgedDays(page: Page): Promise<string[]> {
  const monthHeading = page.getByRole('heading', { name: /^\w+ \d{4}$/ });
  const badgedDays = getButton(page, /^\w+day \d+ \w+, (Whole|Most|Part|None|No data)$/);
  const month = await monthHeading.innerText();
  const names = await badgedDays.evaluateAll(days => days.map(day => day.ariaLabel ?? ''));
  if (await getButton(page, 'Next month').isDisabled()) return names;
  await getButton(page, 'Next month').click();
  await monthHeading.filter({ hasNotText: month }).waitFor();
  return [...names, ...(await listBadgedDays(page))];
}
