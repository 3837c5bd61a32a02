import type { Page } from '@playwright/test';
import { flowReplySchema } from '~/contract';
import { createTestMark, GOLDEN_GATE, PIER, SYDNEY_HEADS } from '~/test/marks';
import { expectAccessibleScreen } from './support/accessibility';
import { getButton, openApp, openSection } from './support/app';
import { VIEWPORTS } from './support/browser';
import { expect, test } from './support/test';
import {
  getDayChips,
  getReadout,
  getScroller,
  openMark,
  openTimeline,
  scrollToHour,
} from './support/timeline';

/** Replaces the real stream with a steady one that flows west, against the `fresh` westerly. */
async function setWestwardFlow(page: Page, speedKn: number): Promise<void> {
  await page.route('**/flow?*', async route => {
    const response = await route.fetch();
    const reply = flowReplySchema.parse(await response.json());
    const samples = reply.samples.map(sample => ({ ...sample, speedKn, floodDirDeg: 270 }));
    await route.fulfill({ json: { ...reply, samples } });
  });
}

test('acceptance check 4: 8 kn is Settled on Standard, and 18 kn is Rough on Cautious', async ({
  page,
}) => {
  await openTimeline(page, PIER, { weather: 'calm' });
  await getReadout(page).getByRole('button', { name: 'Settled' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'wind of 8 kn, within your 12 kn limit; swell of 0.4 m',
  );

  await openTimeline(page, PIER, { weather: 'fresh', now: '2027-01-08T14:00Z' });
  await expect(getReadout(page)).toContainText('Mixed');
  await getButton(page, 'Back').click();
  await openSection(page, 'Settings');
  await page.getByRole('radio', { name: 'Cautious' }).click();
  await openSection(page, 'Marks');
  await openMark(page, PIER.name);
  await getReadout(page).getByRole('button', { name: 'Rough' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Rough: wind of 18 kn, over your 16 kn limit.',
  );
});

test('acceptance check 5: an 18 kn gust against 3 kn of tide is Steep', async ({ page }) => {
  await setWestwardFlow(page, 3);
  await openTimeline(page, GOLDEN_GATE, { weather: 'fresh' });
  await getReadout(page).getByRole('button', { name: 'Steep' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Steep: gusts of 18 kn against 3.0 kn of tide.',
  );
});

test('acceptance check 5: the same gust against 0.3 kn of tide has no box', async ({ page }) => {
  await setWestwardFlow(page, 0.3);
  await openTimeline(page, GOLDEN_GATE, { weather: 'fresh' });
  await expect(getReadout(page)).toContainText(/0\.3 kn.*gusts 18/);
  await expect(page.getByText(/Steep|Lumpy/)).toHaveCount(0);
});

test('acceptance check 6: a free angler can select two days, and a third opens Upgrade', async ({
  page,
}) => {
  await openTimeline(page, PIER);
  await expect(getDayChips(page)).toHaveText(['Today8', 'Sat9']);
  await scrollToHour(page, 1000);
  await expect(getReadout(page)).toContainText('Sat 23:00');
  await getButton(page, 'Sun 10, locked').click();
  await expect(getButton(page, 'Restore')).toBeVisible();
});

test('a tap, a day chip and Now each move the reading line', async ({ page }) => {
  await openTimeline(page, PIER, { tier: 'plus' });
  await expect(getDayChips(page)).toHaveCount(16);
  await expect(getReadout(page)).toContainText('Fri 10:00');
  await getScroller(page).click({ position: { x: 240, y: 100 } });
  await expect(getReadout(page)).toContainText('Fri 15:00');
  await getDayChips(page).nth(4).click();
  await expect(getReadout(page)).toContainText('Tue 15:00');
  await getButton(page, 'Now').click();
  await expect(getReadout(page)).toContainText('Fri 10:00');
});

test('with the phone in London, a Sydney mark shows the day and clock of Sydney', async ({
  page,
}) => {
  await openTimeline(page, SYDNEY_HEADS, { now: '2027-01-15T18:10Z' });
  await expect(
    page.getByText('Times in Sydney, UTC+11', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(getDayChips(page).first()).toHaveText('Today16');
  await expect(getReadout(page)).toContainText(/Sat 05:00.*Sun(05:59|06:00)rises/);
});

test('28 March 2027 at Pier has 23 hours', async ({ page }) => {
  await openTimeline(page, PIER, { now: '2027-03-28T00:10Z' });
  await expect(getReadout(page)).toContainText('Sun 00:00');
  await scrollToHour(page, 1);
  await expect(getReadout(page)).toContainText('Sun 02:00');
  await scrollToHour(page, 23);
  await expect(getReadout(page)).toContainText('Mon 00:00');
});

test('a picked tide station is saved with the mark', async ({ page }) => {
  await openTimeline(page, PIER);
  await getButton(page, /^Tides: Penarth/).click();
  await page.getByRole('radio', { name: /^Newport.* km E · next [HL]W \d/ }).click();
  await expect(getButton(page, /^Tides: Newport/)).toBeVisible();
  await openApp(page);
  await openMark(page, PIER.name);
  await expect(getButton(page, /^Tides: Newport/)).toBeVisible();
});

test('Automatic clears a picked tide station', async ({ page }) => {
  await openTimeline(page, { ...GOLDEN_GATE, tideStationId: 'noaa/9414750' });
  await getButton(page, /^Tides: Alameda/).click();
  await page.getByRole('radio', { name: /^Automatic The nearest within/ }).click();
  await expect(getButton(page, /^Tides: San Francisco/)).toBeVisible();
});

test('a station over 200 km away is named, and used only on request', async ({ page }) => {
  await openTimeline(page, createTestMark('Mumbai', 18.93, 72.83));
  await expect(getButton(page, /km, tides may differ$/)).toBeVisible();
  await expect(getReadout(page)).toContainText('no tides');
  await getButton(page, 'Show its tides anyway').click();
  await expect(getReadout(page)).toContainText(/Tide (rising|falling)/);
});

test('the timeline, its sheets and full screen are accessible on a small phone', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openTimeline(page, GOLDEN_GATE, { weather: 'calm' });
  await expect(getReadout(page)).toContainText('Settled');
  await expectAccessibleScreen(page);
  for (const name of [/^Tides:/, /^Settled/, 'Tide table', 'Legend', /Marine forecast/]) {
    await getButton(page, name).click();
    await expectAccessibleScreen(page);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Full screen').click();
  await expectAccessibleScreen(page);
  await getButton(page, 'Share').click();
  await expect(page.getByRole('img', { name: /^Preview/ })).toBeVisible();
  await expectAccessibleScreen(page);
});
