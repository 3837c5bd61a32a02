import { Skia } from '@shopify/react-native-skia';
import { loadCanvasFonts } from '~/features/timeline/hooks/useCanvasFonts';
import { parseIsoDate } from '~/lib/time';
import { createTestConditions, METRIC_FORMATTER } from '~/test/conditions';
import { PIER } from '~/test/marks';
import { createTestReplies } from '~/test/replies';
import { buildPicture } from '../buildPicture';
import { renderPng } from '../renderPng';

const RANGE = { firstDay: parseIsoDate('2027-01-08'), dayCount: 16 };

function createPicture(options) {
  const input = {
    mark: PIER,
    replies: createTestReplies(RANGE),
    conditions: createTestConditions(RANGE),
    today: RANGE.firstDay,
    formatter: METRIC_FORMATTER,
  };
  return buildPicture(input, { firstDayIndex: 1, dayCount: 3, hidesName: false, ...options });
}

function listTexts(shapes) {
  return shapes.flatMap(shape =>
    shape.kind === 'group' ? listTexts(shape.shapes) : (shape.text ?? []),
  );
}

test('a picture names the app, the mark, its station and the credits', () => {
  expect(listTexts(createPicture().shapes)).toEqual(
    expect.arrayContaining([
      'Youngflood',
      'Pier',
      'Tides: Test Harbour, 5.6 km',
      'Test weather · Test tides · Test currents',
    ]),
  );
});

test('a picture has a dated band for each day', () => {
  const dates = listTexts(createPicture().shapes).flatMap(
    text => text.match(/^\w+ \d+ January 2027/) ?? [],
  );
  expect(dates).toEqual([
    'Saturday 9 January 2027',
    'Sunday 10 January 2027',
    'Monday 11 January 2027',
  ]);
});

test('a private picture holds no name, station, distance, zone or coordinates', () => {
  const { shapes, fileName } = createPicture({ hidesName: true });
  const allText = [fileName, ...listTexts(shapes)].join('\n');
  expect(allText).toContain('Private mark');
  expect(allText).not.toMatch(/Pier|Harbour|Narrows|km|London|51\.5/i);
});

test('a three-day picture is encoded at twice its size, within 8,192 pixels', async () => {
  const picture = createPicture();
  const bytes = renderPng(picture, (await loadCanvasFonts()).provider);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  expect([image.width(), image.height()]).toEqual([2 * picture.width, 2 * picture.height]);
  expect(image.height()).toBeLessThanOrEqual(8192);
});
