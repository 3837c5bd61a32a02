import { getButton, openApp } from '../support/app';
import { addFirstMark } from '../support/marks';
import { expect, test } from '../support/test';
import { getReadout, openMark, readHour } from '../support/timeline';

test('a free shore angler in South Wales learns that tonight beats tomorrow’s dawn for bass', async ({
  page,
}) => {
  await openApp(page);
  await addFirstMark(page, 'Penarth');
  await openMark(page, 'Penarth');
  await expect(getReadout(page)).toContainText(/LW 13:19.*gusts \d.*16:22/);

  await getButton(page, 'Pick a species').click();
  await page.getByRole('searchbox').fill('bass');
  await getButton(page, /^European sea bass,/).click();
  await expect(page.getByText('Prime time: flood, dawn or dusk')).toBeVisible();

  expect(await readHour(page, 17)).toMatch(/^Fri 17:00\. Settled\. Dusk.*Bass prime.*HW 19:28/);
  expect(await readHour(page, 24 + 7)).toMatch(/^Sat 07:00\. Rough\. Dawn.*Bass prime.*HW 07:46/);
  expect(await readHour(page, 24 + 8)).not.toContain('Bass prime');
});
