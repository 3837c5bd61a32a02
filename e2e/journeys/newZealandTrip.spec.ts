import { getButton, openApp, openSection } from '../support/app';
import { addFirstMark } from '../support/marks';
import { getMatches } from '../support/planner';
import { expect, test } from '../support/test';

test('a traveller finds the days and the fish for a trip to New Zealand in nine months', async ({
  page,
}) => {
  await openApp(page);
  await addFirstMark(page, 'Tauranga');
  await openSection(page, 'Planner');
  await getButton(page, 'Upgrade to Plus').click();
  await getButton(page, /free trial$/).click();

  await getButton(page, 'Dawn before work').click();
  await page.getByRole('radio', { name: 'Flood' }).click();
  await getButton(page, 'Save window').click();
  await getButton(page, /^Trip dates/).click();
  await page.getByLabel('First day').fill('2027-10-09');
  await getButton(page, 'Plan this trip').click();
  await expect(
    page.getByText(/Times in Auckland, UTC\+13/).filter({ visible: true }),
  ).toBeVisible();
  await expect(getMatches(page)).toHaveText([
    /Fri 15 Oct · Whole.*05:00–08:00 · HW\s07:46/,
    /Thu 14 Oct · Most.*05:00–07:00 · HW\s07:01/,
    /Wed 13 Oct · Part.*05:00–06:00 · HW\s06:13/,
  ]);

  await getMatches(page).first().getByRole('button').first().click();
  await expect(page.getByText(/is beyond the forecast: tide and light only/)).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /Match\. Tide rising/);
  await getButton(page, 'Back').click();

  await getButton(page, 'Fish in season on this trip').click();
  await expect(getButton(page, 'Month: October')).toBeVisible();
  await expect(getButton(page, /snapper,/i).first()).toContainText('Best');
});
