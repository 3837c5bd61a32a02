import { PIER } from '~/test/marks';
import { getButton, openApp, setDevChoice } from './support/app';
import { expect, test } from './support/test';
import { getReadout, openTimeline } from './support/timeline';

test('acceptance check 10: offline, an hour-old cache shows with its age', async ({ page }) => {
  await openTimeline(page, PIER, { weather: 'calm' });
  await expect(getReadout(page)).toContainText(/LW 13:19.*8 kn.*16:22/);

  await openTimeline(page, PIER, { network: 'offline', now: '2027-01-08T11:35Z' });
  await expect(
    page.getByRole('status').filter({ hasText: 'Offline · updated 1 hour ago' }),
  ).toBeVisible();
  await expect(getReadout(page)).toContainText(/LW 13:19.*8 kn.*16:22/);
});

test('with no cache the timeline says so, then loads when the signal returns', async ({ page }) => {
  await openTimeline(page, PIER, { network: 'offline' });
  await expect(page.getByRole('heading', { name: 'No forecast available offline' })).toBeVisible();
  await setDevChoice(page, 'network', 'online');
  await expect(getReadout(page)).toContainText('LW 13:19');
});

test('offline, a timeline names the first day that is not saved', async ({ page }) => {
  await openApp(page, { tier: 'plus', tables: { marks: [PIER] } });
  await expect(getButton(page, /^Pier/)).toContainText('13:19');
  await openTimeline(page, PIER, { network: 'offline' });
  // Saturday has its light if that reply, which covers a day either side, arrived before the restart.
  await expect(page.getByText(/^Nothing saved from (Saturday 9|Sunday 10) January/)).toBeVisible();
});

test('a malformed forecast leaves the tides working, and Retry recovers it', async ({ page }) => {
  await page.route('**/forecast?*', route => route.fulfill({ json: { hours: 'none' } }));
  await openTimeline(page, PIER, { weather: 'calm' });
  await expect(
    page.getByRole('status').filter({ hasText: 'No forecast available offline' }),
  ).toBeVisible();
  await expect(getReadout(page)).toContainText(/Not rated.*LW 13:19/);

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getReadout(page)).toContainText('Settled');
});

test('a tides request that hangs leaves the weather working', async ({ page }) => {
  await page.route('**/tides?*', () => undefined);
  await openTimeline(page, PIER, { weather: 'calm' });
  await expect(getReadout(page)).toContainText(/Settled.*no tides/);
});
