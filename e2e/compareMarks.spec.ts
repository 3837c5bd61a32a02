import { parseIsoDate } from '~/lib/time';
import { createTestMark, PIER } from '~/test/marks';
import { getButton, setDevChoice } from './support/app';
import { chooseComparison, getComparedMarks, openPlanner } from './support/planner';
import { expect, test } from './support/test';

test('three of 500 marks are found by search and compared for Sunday', async ({ page }) => {
  const wrecks = Array.from({ length: 499 }, (_, index) =>
    createTestMark(`Wreck ${index + 100}`, 51.35, -3.2 - index / 500, { kind: 'boat' }),
  );
  await openPlanner(page, { marks: [{ ...PIER, facing: 'S' }, ...wrecks], weather: 'gale' });
  await getButton(page, 'Compare marks').click();
  await expect(getComparedMarks(page)).toHaveCount(20);

  await chooseComparison(page, ['Wreck 590', 'Wreck 333', 'Pier'], 'Sunday 10 January');
  await expect(getButton(page, 'Choose a day: Sun 10 Jan')).toBeVisible();
  await expect(getComparedMarks(page)).toHaveText([
    /^Pier.*24 of 24 hours.*Rough.*HW.*\d kn.*shore.*\d m/s,
    /^Wreck 333.*Rough/s,
    /^Wreck 590.*Rough/s,
  ]);
  await expect(page.getByRole('status').filter({ hasText: 'Sample weather' })).toHaveCount(1);
});

test('Retry on a day beyond the forecast clears the failure', async ({ page }) => {
  const day = parseIsoDate('2027-10-09');
  const marks = [PIER, createTestMark('Reef', 51.35, -3.6)];
  await openPlanner(page, { marks, prefs: { trip: { firstDay: day, lastDay: day } } });
  await getButton(page, 'Compare marks').waitFor();
  await setDevChoice(page, 'network', 'failing');
  await getButton(page, 'Compare marks').click();
  await expect(getComparedMarks(page).last()).toContainText('No data');

  await setDevChoice(page, 'network', 'online');
  await getButton(page, 'Retry').click();
  await expect(getComparedMarks(page).last()).toContainText('Tides:');
  await expect(getButton(page, 'Retry')).toBeHidden();
});
