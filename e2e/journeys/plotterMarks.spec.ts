import { createGpxDocument, createWaypointXml } from '~/test/gpx';
import { createMarkLibrary } from '~/test/markLibrary';
import { getButton, openApp, openSection } from '../support/app';
import { downloadSharedFile } from '../support/download';
import { pickGpxFile } from '../support/marks';
import { chooseComparison, getComparedMarks } from '../support/planner';
import { expect, test } from '../support/test';

const PLOTTER_MARKS = createMarkLibrary(500);
const PLOTTER_GPX = createGpxDocument(
  PLOTTER_MARKS.map(({ name, lat, lon }) =>
    createWaypointXml(name, lat.toFixed(3), lon.toFixed(3)),
  ).join(''),
);

test('a boat angler imports 500 plotter marks, compares three for Sunday and backs them all up', async ({
  page,
}) => {
  await openApp(page);
  await pickGpxFile(page, PLOTTER_GPX);
  await getButton(page, 'Upgrade').click();
  await getButton(page, /free trial$/).click();
  await page.getByRole('radio', { name: 'Boat' }).click();
  await getButton(page, 'Import').click();
  await expect(page.getByText('500 marks added')).toBeVisible();
  await getButton(page, 'Done').click();

  await openSection(page, 'Planner');
  await getButton(page, 'Compare marks').click();
  await chooseComparison(page, ['Mark 128', 'Mark 333', 'Mark 460'], 'Sunday 10 January');
  await expect(getButton(page, 'Choose a day: Sun 10 Jan')).toBeVisible();
  await expect(getComparedMarks(page)).toHaveText([
    /^Mark 128.*Mixed.*HW\s08:00.*19 kn.*Weymouth/s,
    /^Mark 333.*Mixed.*HW\s08:00.*19 kn.*Weymouth/s,
    /^Mark 460.*Mixed.*HW\s10:00.*17 kn.*Swanage/s,
  ]);

  await getButton(page, 'Back').click();
  await openSection(page, 'Settings');
  const backup = await downloadSharedFile(getButton(page, 'Export GPX'));
  const savedNames = backup.bytes.toString().match(/(?<=<name>)Mark \d+/g);
  expect(savedNames?.sort()).toEqual(PLOTTER_MARKS.map(mark => mark.name).sort());
});
