import type { Page } from '@playwright/test';
import { GOLDEN_GATE, PIER, SYDNEY_HEADS } from '~/test/marks';
import { getButton, openApp, setDevChoice, type AppOptions } from './support/app';
import { expect, isolatedTest, test } from './support/test';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

isolatedTest(
  'acceptance check 1: a fresh install is empty, and asks for location only on a tap',
  async ({ page, context }) => {
    let requestCount = 0;
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 50.25, longitude: -4.5 });
    await page.exposeFunction('countLocationRequest', () => (requestCount += 1));
    await page.addInitScript(`
    for (const name of ['getCurrentPosition', 'watchPosition']) {
      const original = navigator.geolocation[name].bind(navigator.geolocation);
      navigator.geolocation[name] = (...args) => (countLocationRequest(), original(...args));
    }`);

    await openApp(page);
    await expect(page.getByText('Add your first mark')).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await getButton(page, 'Add mark').click();
    await expect(getButton(page, 'Use my location')).toBeVisible();
    expect(requestCount).toBe(0);

    await getButton(page, 'Use my location').click();
    await expect(getField(page, 'Coordinates')).toHaveValue('50.25000, −4.50000');
    expect(requestCount).toBe(1);
  },
);

test('acceptance check 2: a fourth free mark opens Upgrade, and a purchase carries on', async ({
  page,
}) => {
  await openApp(page, { tables: { marks: [PIER, GOLDEN_GATE, SYDNEY_HEADS] } });
  await getButton(page, 'Add mark').click();
  await expect(page.getByText('You’ve used your 3 free marks')).toBeVisible();
  await getButton(page, /free trial$/).click();
  await expect(getField(page, 'Coordinates')).toBeVisible();
});

test('acceptance check 3: 51.5, −3.2 saved as Pier shows its tide station', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add mark').click();
  await getField(page, 'Coordinates').fill('51.5, −3.2');
  await expect(page.getByText('51°30.000′N 003°12.000′W')).toBeVisible();
  await getField(page, 'Name').fill('Pier');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Pier/)).toContainText('Shore · Penarth, 7.6 km');

  await openApp(page);
  await getButton(page, /^Pier/).click();
  await expect(page.getByRole('heading', { name: 'Pier' })).toBeVisible();
});

async function pickPenarth(page: Page): Promise<void> {
  await openApp(page);
  await page.getByRole('searchbox').fill('penarth');
  await getButton(page, /^Penarth Wales/).click();
}

async function openAddMark(page: Page, options?: AppOptions): Promise<void> {
  await openApp(page, options);
  await getButton(page, 'Add mark').click();
}

test('a picked place fills the name and the coordinates', async ({ page }) => {
  await pickPenarth(page);
  await expect(getField(page, 'Name')).toHaveValue('Penarth');
  await expect(getField(page, 'Coordinates')).toHaveValue('51.43860, −3.17342');
});

test('the coordinates follow the pin when it is dragged or dropped', async ({ page }) => {
  await pickPenarth(page);
  const map = page.getByRole('group', { name: 'Map' });
  await getButton(page, 'Your mark').dragTo(map, { targetPosition: { x: 280, y: 200 } });
  await expect(getField(page, 'Coordinates')).toHaveValue(/^51\.(39|40)\d+, −3\.11\d+$/);
  await map.click({ position: { x: 40, y: 60 } });
  await expect(getField(page, 'Coordinates')).toHaveValue(/^51\.45\d+, −3\.25\d+$/);
});

test('with no signal and no location, both failures point to the coordinates', async ({ page }) => {
  await openAddMark(page, { network: 'offline', location: 'denied' });
  await page.getByRole('searchbox').fill('penarth');
  await getButton(page, 'Use my location').click();
  await expect(page.getByRole('status')).toHaveText([
    /^Place search can’t be reached.*enter coordinates/,
    /^Location is off for Youngflood.*enter coordinates/,
  ]);
});

test('an invalid draft shows each error at its field', async ({ page }) => {
  await openAddMark(page);
  await getField(page, 'Coordinates').fill('51.5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'The longitude is missing.',
    'Give the mark a name.',
  ]);
});

test('Back asks before it discards typed text', async ({ page }) => {
  await openAddMark(page);
  await getField(page, 'Coordinates').fill('51.5');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Coordinates')).toHaveValue('51.5');
});

test('a mark saved offline gets its station when the signal returns', async ({ page }) => {
  await openAddMark(page, { network: 'offline' });
  await getField(page, 'Coordinates').fill('51.5, -3.2');
  await getField(page, 'Name').fill('Pier');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Pier/)).toContainText('when you’re back online');
  await setDevChoice(page, 'network', 'online');
  await expect(getButton(page, /^Pier/)).toContainText('Penarth');
});
