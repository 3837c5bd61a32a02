import { createTestMark } from '~/test/marks';
import { expectAccessibleScreen } from './support/accessibility';
import { getButton, setDevChoice } from './support/app';
import { VIEWPORTS } from './support/browser';
import { downloadSharedFile } from './support/download';
import { getMatches, listBadgedDays, openPlanner } from './support/planner';
import { expect, test } from './support/test';

test('acceptance check 7: dusk in a Saturday morning window matches nothing, and says why', async ({
  page,
}) => {
  await openPlanner(page, { windows: [] });
  await getButton(page, 'Save window').click();
  await expect(page.getByRole('alert')).toHaveText('Pick at least one day.');

  await getButton(page, 'Sat').click();
  await page.getByLabel('From', { exact: true }).fill('05:00');
  await page.getByLabel('Until', { exact: true }).fill('09:00');
  await page.getByRole('radio', { name: 'Dusk' }).click();
  await getButton(page, 'Save window').click();

  await expect(page.getByText('With any light, 26 days would match.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dusk rules out every day' })).toBeVisible();
  expect(await listBadgedDays(page)).toEqual(
    Array(26).fill(expect.stringMatching(/^Saturday .*, None$/)),
  );
  await expect(getMatches(page)).toHaveCount(0);

  await getButton(page, 'Allow any light').click();
  await expect(getMatches(page)).toHaveCount(10);
});

test('dawn in that window gives the fills that open astronomy libraries predict', async ({
  page,
}) => {
  await openPlanner(page, { prefs: { light: 'dawn' } });
  await expect(getMatches(page)).toHaveCount(10);
  const names = await listBadgedDays(page);
  const countFill = (fill: string) => names.filter(name => name.endsWith(fill)).length;
  expect(['Whole', 'Most', 'Part', 'None'].map(countFill)).toEqual([1, 12, 13, 0]);
});

test('after a restart offline the plan is whole, with comfort only inside the saved forecast', async ({
  page,
}) => {
  await openPlanner(page, { prefs: { tideMode: 'state', light: 'dark' }, weather: 'calm' });
  await expect(getMatches(page)).toHaveCount(10);
  await expect(getMatches(page).filter({ hasText: 'Sat 9 Jan' })).toContainText('Settled');
  const onlineMatches = await getMatches(page).allInnerTexts();

  await openPlanner(page, { network: 'offline', now: '2027-01-08T16:00:00Z' });
  await expect(getMatches(page)).toHaveText(onlineMatches, { useInnerText: true });
  await expect(getMatches(page).filter({ hasNotText: 'Jan' }).getByText('Settled')).toHaveCount(0);
  await expect(page.getByText('Forecast updated 5 hours ago')).toBeVisible();
});

test('with nothing saved offline there are no badges until the signal returns', async ({
  page,
}) => {
  await openPlanner(page, { prefs: { light: 'dawn' }, network: 'offline' });
  await expect(
    page.getByRole('heading', { name: 'No tides or light saved offline' }),
  ).toBeVisible();
  await expect(getButton(page, /, None$/)).toHaveCount(0);
  await setDevChoice(page, 'network', 'online');
  await expect(getMatches(page)).toHaveCount(10);
});

test('a mark with no tide station nearby offers the nearest', async ({ page }) => {
  const marks = [createTestMark('Mid Atlantic', 45, -35)];
  await openPlanner(page, { marks, prefs: { tideMode: 'state' } });
  await expect(page.getByRole('heading', { name: 'No tide station near this mark' })).toBeVisible();
  await getButton(page, 'Show its tides anyway').click();
  await expect(getMatches(page)).toHaveCount(10);
});

test('a trip nine months ahead limits the plan, and its days open on the timeline', async ({
  page,
}) => {
  await openPlanner(page, { prefs: { light: 'dawn' } });
  await getButton(page, /^Trip dates/).click();
  await page.getByLabel('First day').fill('2027-10-09');
  await getButton(page, 'Plan this trip').click();
  await expect(getMatches(page)).toHaveText([/Sat 9 Oct/, /Sat 16 Oct/]);

  await getButton(page, /^Saturday 16 October/).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^Sat 06:00\. Dawn/);
});

test('a match is shared as a calendar file', async ({ page }) => {
  await openPlanner(page);
  const file = await downloadSharedFile(getButton(page, 'Add to calendar: Saturday 16 January'));
  expect(file.name).toBe('fishing-2027-01-16.ics');
  expect(file.bytes.toString()).toContain(
    'DTSTART:20270116T050000Z\r\nDTEND:20270116T090000Z\r\nSUMMARY:Fishing: Pier\r\n',
  );
});

test('with no mark the planner leads to Add mark', async ({ page }) => {
  await openPlanner(page, { marks: [] });
  await expect(page.getByRole('heading', { name: 'The planner needs a mark' })).toBeVisible();
  await getButton(page, 'Add mark').click();
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toBeVisible();
});

test('on the free tier the planner is locked, and leads to Upgrade', async ({ page }) => {
  await openPlanner(page, { tier: 'free' });
  await expect(page.getByRole('heading', { name: 'The planner is part of Plus' })).toBeVisible();
  await expectAccessibleScreen(page);
  await getButton(page, 'Upgrade to Plus').click();
  await expect(getButton(page, /^Restore/)).toBeVisible();
});

test('the planner, Compare marks and their sheets are accessible on a small phone', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  async function checkSheet(buttonName: RegExp) {
    await getButton(page, buttonName).click();
    await expectAccessibleScreen(page);
    await getButton(page, 'Close').click();
  }

  await openPlanner(page, { windows: [], prefs: { tideMode: 'aroundHW', showMoon: true } });
  await getButton(page, 'Weekday evenings').click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Save window').click();
  await expect(getMatches(page)).toHaveCount(10);
  await expectAccessibleScreen(page);
  for (const name of [/^Fishing window:/, /^Tide:/, /^Trip dates:/]) await checkSheet(name);

  await getButton(page, 'Compare marks').click();
  for (const name of [/^Choose a day:/, /^Choose marks:/]) await checkSheet(name);
  await expectAccessibleScreen(page);
});
