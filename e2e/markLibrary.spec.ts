import { createGpxDocument, createWaypointXml } from '~/test/gpx';
import { createMarkLibrary } from '~/test/markLibrary';
import { GOLDEN_GATE, PIER, SYDNEY_HEADS } from '~/test/marks';
import { expectAccessibleScreen } from './support/accessibility';
import { getButton, openApp } from './support/app';
import { VIEWPORTS } from './support/browser';
import { downloadSharedFile } from './support/download';
import { pickGpxFile } from './support/marks';
import { expect, test } from './support/test';

const NAMES = ['007', 'Ledge', 'Wreck', 'Gully', 'Race'];
const FIVE_VALID_AND_ONE_INVALID = createGpxDocument(
  NAMES.map(name => createWaypointXml(name)).join('') + createWaypointXml('Bad', '95'),
);

test('acceptance check 11: five waypoints are added and one skipped, and only once', async ({
  page,
}) => {
  await openApp(page, { tier: 'plus' });
  await pickGpxFile(page, FIVE_VALID_AND_ONE_INVALID);
  await page.getByRole('radio', { name: 'Boat' }).click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('5 marks added, 1 skipped')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^007/)).toContainText('Boat');

  await getButton(page, 'Sort and more').click();
  const backup = await downloadSharedFile(getButton(page, 'Export GPX'));
  await pickGpxFile(page, backup.bytes.toString());
  await expect(page.getByText('0 marks added, 5 skipped')).toBeVisible();
});

test('on free, an import takes the chosen marks that fit, and the rest after a purchase', async ({
  page,
}) => {
  await openApp(page);
  await pickGpxFile(page, FIVE_VALID_AND_ONE_INVALID);
  await expect(page.getByRole('checkbox', { name: 'Race' })).toBeDisabled();
  await page.getByRole('checkbox', { name: '007' }).click();
  await page.getByRole('checkbox', { name: 'Race' }).click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('3 marks added, 3 skipped')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Race/)).toBeVisible();

  await getButton(page, 'Sort and more').click();
  await pickGpxFile(page, FIVE_VALID_AND_ONE_INVALID);
  await getButton(page, 'Upgrade').click();
  await getButton(page, /free trial$/).click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('2 marks added, 4 skipped')).toBeVisible();
});

test('marks removed together come back with Undo, edits included', async ({ page }) => {
  await openApp(page, { tables: { marks: [PIER, GOLDEN_GATE, SYDNEY_HEADS] } });
  await getButton(page, 'Options for Pier').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Cod in winter');
  await getButton(page, 'Save').click();

  await getButton(page, /^Pier/).hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: /^Golden Gate/ }).click();
  await getButton(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(getButton(page, /^Options for/)).toHaveCount(1);

  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Options for/)).toHaveCount(3);
  await expect(getButton(page, /^Pier/)).toContainText('Cod in winter');
});

test('of 10,000 marks, only the visible cards fetch, and search finds the last', async ({
  page,
}) => {
  const tideRequests = new Set<string>();
  await page.route('**/tides?*', route => {
    tideRequests.add(route.request().url());
    return route.continue();
  });
  await openApp(page, { tables: { marks: createMarkLibrary(10_000) } });
  await expect(getButton(page, /^Mark 2 /)).toContainText('HW');
  expect(tideRequests.size).toBeLessThanOrEqual(4);

  await getButton(page, 'Search marks').click();
  await page.getByRole('searchbox').fill('9999');
  await expect(getButton(page, /^Mark 9999/)).toContainText('HW');
});

test('the tablet’s sidebar lists marks on their own clocks, and opens one', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openApp(page, { tables: { marks: [PIER, SYDNEY_HEADS] } });
  const row = page.getByRole('navigation').getByRole('button', { name: /^Sydney Heads/ });
  await expect(row).toContainText('HW 21:59');
  await expect(row).toContainText('Times in Sydney, UTC+11');
  await row.click();
  await expect(page.getByRole('heading', { name: 'Sydney Heads' })).toBeVisible();
});

test('the screens and sheets of Marks are accessible on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  async function auditAfterPressing(...names: (string | RegExp)[]) {
    for (const name of names) await getButton(page, name).click();
    await expectAccessibleScreen(page);
  }

  await openApp(page, { tables: { marks: [PIER] } });
  await expect(page.getByText('Sample weather')).toBeVisible();
  await expectAccessibleScreen(page);
  await auditAfterPressing('Options for Pier');
  await auditAfterPressing('Remove');
  await auditAfterPressing('Cancel', 'Add mark', 'Save');
  await auditAfterPressing('Back', 'Map of marks', 'Pier');
  await auditAfterPressing('Back', 'Sort and more');
  await auditAfterPressing('Select marks');
  await getButton(page, 'Cancel selection').click();
  await getButton(page, 'Sort and more').click();
  await pickGpxFile(page, FIVE_VALID_AND_ONE_INVALID);
  await expect(getButton(page, 'Import')).toBeVisible();
  await expectAccessibleScreen(page);
});
