import { getButton, openApp, setDevChoice } from '../support/app';
import { addFirstMark } from '../support/marks';
import { expect, test } from '../support/test';
import { getDayChips, getReadout, openMark } from '../support/timeline';

test('after four days with no signal a mark still has its tides and forecast, and refreshes back in range', async ({
  page,
}) => {
  await openApp(page, { weather: 'calm' });
  await addFirstMark(page, 'Penarth');
  await openMark(page, 'Penarth');
  await expect(getReadout(page)).toContainText(/Fri 10:00.*Settled.*LW 13:19.*16:22/);
  await page.waitForLoadState('networkidle');

  await openApp(page, { network: 'offline', weather: 'gale', now: '2027-01-12T11:30Z' });
  await expect(getButton(page, /^Penarth/)).toContainText(/Settled.*updated 4 days ago.*15:33/);
  await openMark(page, 'Penarth');
  const offlineBanner = page.getByRole('status').filter({ hasText: 'Offline' });
  await expect(offlineBanner).toContainText('updated 4 days ago');
  await expect(getDayChips(page)).toHaveText(['Today12', 'Wed13']);
  await expect(getReadout(page)).toContainText(/Tue 11:00.*Settled.*LW 15:33.*8 kn/);

  await setDevChoice(page, 'network', 'online');
  await expect(getReadout(page)).toContainText(/Tue 11:00.*Rough.*LW 15:33/);
  await expect(offlineBanner).toBeHidden();
});
