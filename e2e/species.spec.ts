import type { Page } from '@playwright/test';
import { createTestMark, PIER, SYDNEY_HEADS } from '~/test/marks';
import { expectAccessibleScreen } from './support/accessibility';
import { getButton, openApp, openSection, type AppOptions } from './support/app';
import { VIEWPORTS } from './support/browser';
import { expect, test } from './support/test';

const THREE_STARS = ['gadus-morhua', 'raja-clavata', 'conger-conger'].map(speciesId => ({
  speciesId,
  starredAt: '2027-01-01T00:00:00.000Z',
}));

async function openGuide(page: Page, options: AppOptions = { tables: { marks: [PIER] } }) {
  await openApp(page, options);
  await openSection(page, 'Species');
}

function getSpeciesRow(page: Page, commonName: string) {
  return getButton(page, new RegExp(`^${commonName},`));
}

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

async function searchFor(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search species' }).fill(query);
}

async function openSpecies(page: Page, commonName: string) {
  await searchFor(page, commonName);
  await getSpeciesRow(page, commonName).click();
}

test('acceptance check 8: a search for "lubina" finds European sea bass', async ({ page }) => {
  await openGuide(page, { network: 'offline' });
  await searchFor(page, 'lubina');
  await expect(getSpeciesRow(page, 'European sea bass')).toContainText('Lubina');
});

test('acceptance check 9: a fourth star on free opens Upgrade', async ({ page }) => {
  await openGuide(page, { tables: { stars: THREE_STARS } });
  await openSpecies(page, 'European sea bass');
  await getButton(page, 'Star European sea bass').click();
  await expect(getHeading(page, 'You’ve used your 3 free stars')).toBeVisible();

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Star European sea bass')).toBeVisible();
});

test('a starred fish is in My species after a restart', async ({ page }) => {
  await openGuide(page);
  await openSpecies(page, 'Turbot');
  await getButton(page, 'Star Turbot').click();
  await expect(getButton(page, 'Unstar Turbot')).toBeVisible();

  await openGuide(page);
  await page.getByRole('radio', { name: 'My species' }).click();
  await expect(getSpeciesRow(page, 'Turbot')).toBeVisible();
  await expect(getSpeciesRow(page, 'Atlantic cod')).toBeHidden();
});

test("on free, a species page gives this month only, from the mark's area", async ({ page }) => {
  await openGuide(page);
  await openSpecies(page, 'European sea bass');
  await expect(page.getByRole('img', { name: /January/ }).first()).toHaveAccessibleName(
    'Bristol Channel and South Wales, United Kingdom. In season in January',
  );
});

test('on Plus, the list follows the chosen month', async ({ page }) => {
  await openGuide(page, { tier: 'plus', tables: { marks: [PIER] } });
  await getButton(page, 'Month: January').click();
  await page.getByRole('radio', { name: 'July' }).click();
  await expect(getSpeciesRow(page, 'Atlantic mackerel')).toContainText('Best');
});

test('an uncovered mark links to the coverage list, where any area opens', async ({ page }) => {
  await openGuide(page, { tables: { marks: [createTestMark('Mumbai', 18.9, 72.8)] } });
  await expect(getHeading(page, 'Not covered here')).toBeVisible();
  await getButton(page, 'See the coverage list').click();
  await page.getByRole('searchbox', { name: 'Search countries and areas' }).fill('natal');
  await getButton(page, /^Wild Coast and KwaZulu-Natal/).click();
  await expect(getSpeciesRow(page, 'Bigeye trevally')).toContainText('Bigeye kingfish');

  await getButton(page, 'Back to Mumbai').click();
  await expect(getHeading(page, 'Not covered here')).toBeVisible();
});

test('an area picked from the coverage list in Settings opens in the guide', async ({ page }) => {
  await openApp(page);
  await openSection(page, 'Settings');
  await getButton(page, /^Coverage list/).click();
  await getButton(page, /^Guernsey/).click();
  await expect(getHeading(page, 'At their best')).toBeVisible();
});

test("the month is the mark's, not the phone's", async ({ page }) => {
  await openGuide(page, { now: '2027-01-31T14:00:00Z', tables: { marks: [SYDNEY_HEADS] } });
  await expect(getButton(page, 'Month: February')).toBeVisible();
});

test('a tablet shows the page beside the list', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openGuide(page);
  await getSpeciesRow(page, 'Atlantic cod').click();
  await expect(getHeading(page, 'Atlantic cod')).toBeVisible();
  await expect(getHeading(page, 'At their best')).toBeVisible();
});

test('turning a tablet upright keeps the page open', async ({ page }) => {
  const { width, height } = VIEWPORTS.tablet;
  await page.setViewportSize({ width, height });
  await openGuide(page);
  await getSpeciesRow(page, 'Atlantic cod').click();
  await getHeading(page, 'Atlantic cod').waitFor();
  await page.setViewportSize({ width: height, height: width });
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getHeading(page, 'Atlantic cod')).toBeVisible();
});

test('the timeline says what prime time is, or why there is none', async ({ page }) => {
  await openApp(page, { tables: { marks: [PIER] } });
  await page.getByRole('main').getByRole('button', { name: /^Pier/ }).click();
  await getButton(page, 'Pick a species').click();
  await expectAccessibleScreen(page);
  await openSpecies(page, 'European sea bass');
  await expect(page.getByText('Prime time: flood, dawn or dusk')).toBeVisible();

  await getButton(page, 'European sea bass').click();
  await openSpecies(page, 'Atlantic mackerel');
  await expect(page.getByText('Out of season here')).toBeVisible();

  await getButton(page, 'Atlantic mackerel').click();
  await openSpecies(page, 'Barramundi');
  await expect(page.getByText('No prime time recorded here')).toBeVisible();
});

test("the guide's screens and sheets are accessible on a small phone", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openGuide(page, { tier: 'plus', tables: { marks: [PIER], stars: THREE_STARS } });
  await getHeading(page, 'At their best').waitFor();
  await expectAccessibleScreen(page);
  await getButton(page, 'Month: January').click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Close').click();
  await getButton(page, /^Bristol Channel/).click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Back').click();
  await openSpecies(page, 'Spurdog');
  await expectAccessibleScreen(page);
  await getButton(page, /^All \d+ areas/).click();
  await expectAccessibleScreen(page);
});
