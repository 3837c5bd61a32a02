import type { Page } from '@playwright/test';
import { GOLDEN_GATE } from '~/test/marks';
import { expectAccessibleScreen } from './support/accessibility';
import { getButton, openApp, openSection, type AppOptions } from './support/app';
import { VIEWPORTS } from './support/browser';
import { downloadSharedFile } from './support/download';
import { expect, isolatedTest, test } from './support/test';

async function openSettings(page: Page, options?: AppOptions): Promise<void> {
  await openApp(page, options);
  await openSection(page, 'Settings');
}

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function readSharedText(page: Page, buttonName: string | RegExp): Promise<string> {
  return (await downloadSharedFile(getButton(page, buttonName))).bytes.toString();
}

test('comfort limits follow the level and units, which survive a restart', async ({ page }) => {
  await openSettings(page);
  await expect(page.getByText('Wind up to 12 kn and swell up to 0.8 m')).toBeVisible();

  await getRadio(page, 'Hardy').click();
  await getRadio(page, 'Imperial').click();
  await expect(page.getByText('Wind over 25 kn or swell over 8.2 ft')).toBeVisible();

  await getRadio(page, 'mph').click();
  await expect(getRadio(page, 'mph')).toBeChecked();
  await openSettings(page);
  await expect(page.getByText('Wind over 28.8 mph or swell over 8.2 ft')).toBeVisible();
});

test('the theme follows the system until it is set', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSettings(page);
  await expect(title).toHaveCSS('color', 'rgb(238, 243, 246)');
  await getRadio(page, 'Light').click();
  await expect(title).toHaveCSS('color', 'rgb(16, 27, 34)');
});

test('the disclaimer links to the marine forecast of the mark’s country', async ({ page }) => {
  await openSettings(page, { tables: { marks: [GOLDEN_GATE] } });
  await expect(page.getByText('not a safety verdict or a navigation aid')).toBeVisible();
  await expect(page.getByRole('link', { name: 'National Weather Service' })).toBeVisible();
});

test('sharing the app sends a message that names it', async ({ page }) => {
  await openSettings(page);
  expect(await readSharedText(page, 'Share the app')).toContain('Youngflood');
});

test('Settings exports GPX', async ({ page }) => {
  await openSettings(page, { tables: { marks: [GOLDEN_GATE] } });
  expect(await readSharedText(page, /^Export GPX/)).toContain('<name>Golden Gate</name>');
});

test('Settings, its sheets and Upgrade are accessible on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openSettings(page, { tables: { marks: [GOLDEN_GATE] } });
  await expect(page.getByRole('navigation')).toBeHidden();
  await expectAccessibleScreen(page);
  for (const name of ['Data credits', 'Privacy', 'Terms of use']) {
    await getButton(page, name).click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectAccessibleScreen(page);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Upgrade to Plus').click();
  await expect(getButton(page, 'Start 7-day free trial')).toBeVisible();
  await expectAccessibleScreen(page);
});

test.describe('on a phone set to the United States', () => {
  isolatedTest.use({ locale: 'en-US' });

  isolatedTest('saved metric units are kept', async ({ page }) => {
    await openApp(page, { tables: { settings: [{ units: 'metric' }] } });
    await openSection(page, 'Settings');
    await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  });
});
