import type { Page } from '@playwright/test';
import type { DevChoiceName, DevSettings } from '~/dev/panel/devSettings';
import { serializeTables, type TableRows } from '~/test/serializeTables';
import { APP_URL, BACKEND_URL } from './addresses';

/** A Friday. The app and the backend both start from it, so tests give the same result every day. */
const TEST_NOW = '2027-01-08T10:30:00Z';

export interface AppOptions extends Partial<Pick<DevSettings, DevChoiceName>> {
  now?: string;
  panel?: 'off';
  /** What the app has saved before it first opens. */
  tables?: TableRows;
}

function seedLocalStorage(values: Record<string, string>): void {
  if (localStorage.length > 0) return;
  for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
}

/** Opens the app. A second call on the same page is a restart, with storage as it was left. */
export async function openApp(
  page: Page,
  { tables = {}, ...settings }: AppOptions = {},
): Promise<void> {
  const seedScript = await page.addInitScript(seedLocalStorage, await serializeTables(tables));
  const parameters = new URLSearchParams({ backend: BACKEND_URL, now: TEST_NOW, ...settings });
  await page.goto(`${APP_URL}/?${parameters.toString()}`);
  await seedScript.dispose();
  await page.getByRole('heading', { name: 'Marks', exact: true }).waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openSection(page: Page, name: string): Promise<void> {
  const menuButton = getButton(page, 'Open menu');
  const sectionLink = page.getByRole('navigation').getByRole('button', { name, exact: true });
  // A sheet that is still closing hides both.
  await menuButton.or(sectionLink).first().waitFor();
  if (await menuButton.isVisible()) await menuButton.click();
  await sectionLink.click();
}

/** Changes one of the dev panel's choices while the app runs. */
export async function setDevChoice<Name extends DevChoiceName>(
  page: Page,
  name: Name,
  value: DevSettings[Name],
): Promise<void> {
  await getButton(page, /^Dev panel/).click();
  await page
    .getByRole('radiogroup', { name, exact: true })
    .getByRole('radio', { name: value, exact: true })
    .click();
  await getButton(page, /^Dev panel/).click();
}
