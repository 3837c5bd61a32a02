import { PALETTES } from '~/lib/theme/palette';
import { SEASCAPE_COLORS, SKY_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_MS, parseIsoDate } from '~/lib/time';
import { createTestConditions, METRIC_FORMATTER } from '~/test/conditions';
import { getDoubleHighWaterM } from '~/test/doubleHighWater';
import { HOUR_WIDTH } from '../../model/layout';
import { buildScene } from '../buildScene';
import { createLayout, listDataRows } from '../createLayout';
import { splitIntoTiles } from '../splitIntoTiles';

const LAYOUT = createLayout(listDataRows(true, true), 500);
const NO_SUN_EVENTS = { sunrise: null, sunset: null, civilDawn: null, civilDusk: null };

function createScene(replyOptions = {}, sceneOptions = {}) {
  return buildScene({
    conditions: createTestConditions({
      firstDay: parseIsoDate('2027-01-09'),
      dayCount: 1,
      ...replyOptions,
    }),
    layout: LAYOUT,
    formatter: METRIC_FORMATTER,
    palette: PALETTES.light,
    latitude: 51.5,
    showsMoon: false,
    highlights: [],
    ...sceneOptions,
  });
}

function listShapes(scene, rowName, kind) {
  const row = rowName === 'sky' ? LAYOUT.sky : LAYOUT.dataRows.find(({ name }) => name === rowName);
  return scene.shapes.filter(
    shape => shape.kind === kind && shape.y >= row.top && shape.y < row.top + row.height,
  );
}

function listDistinctTexts(scene, rowName) {
  return [...new Set(listShapes(scene, rowName, 'label').map(label => label.text))];
}

function listStars(cloudPct) {
  return listShapes(createScene({ getWeather: () => ({ cloudPct }) }), 'sky', 'circle').filter(
    circle => 'opacity' in circle,
  );
}

test('a 23-hour day is 23 columns wide', () => {
  expect(createScene({ firstDay: parseIsoDate('2027-03-28') }).width).toBe(23 * HOUR_WIDTH);
});

test.each([
  ['rain', { rainMm: null }],
  ['temperature', { tempC: null }],
  ['wind', { windMs: null }],
  ['comfort', { windMs: null }],
  ['gusts', { gustMs: null }],
  ['swell', { swellM: null, swellPeriodS: null }],
])('the %s row shows dashes for %o', (rowName, weather) => {
  expect(listDistinctTexts(createScene({ getWeather: () => weather }), rowName)).toEqual(['–']);
});

test('a zero is shown as a value', () => {
  expect(
    listDistinctTexts(createScene({ getWeather: () => ({ tempC: 0 }) }), 'temperature'),
  ).toEqual(['0°']);
});

test('a wind from the west has an arrow that points east', () => {
  const [arrow] = listShapes(
    createScene({ getWeather: () => ({ windDirDeg: 270 }) }),
    'wind',
    'symbol',
  );
  expect(arrow.rotationDeg).toBe(90);
});

test('lumpy boxes are dashed amber and steep boxes solid red', () => {
  const scene = createScene({
    getWeather: () => ({ windDirDeg: 270, windMs: 9.26, gustMs: 9.26 }),
  });
  const outlines = listShapes(scene, 'flow', 'rect')
    .filter(rect => rect.fill && rect.stroke)
    .map(({ stroke }) => `${stroke.color} ${stroke.dash ? 'dashed' : 'solid'}`);
  expect(new Set(outlines)).toEqual(
    new Set([`${PALETTES.light.lumpy} dashed`, `${PALETTES.light.steep} solid`]),
  );
});

test('stars appear only outside civil twilight', () => {
  const starHours = new Set(listStars(0).map(star => Math.floor(star.x / HOUR_WIDTH)));
  expect([...starHours]).toEqual([0, 1, 2, 3, 4, 5, 6, 17, 18, 19, 20, 21, 22, 23]);
});

test('full cloud hides the stars', () => {
  expect(listStars(100)).toEqual([]);
});

test('cloud grows with cover', () => {
  const getCloudScale = cloudPct =>
    listShapes(createScene({ getWeather: () => ({ cloudPct }) }), 'sky', 'symbol')[0].scale;
  expect(getCloudScale(90)).toBeGreaterThan(getCloudScale(30));
});

test('the sky of a deep polar night is dark throughout', () => {
  const scene = createScene({
    getSky: () => ({ ...NO_SUN_EVENTS, maxSunAltitudeDeg: -20, minSunAltitudeDeg: -26 }),
  });
  const [{ stops }] = listShapes(scene, 'sky', 'gradient');
  expect(new Set(stops.map(stop => stop.top))).toEqual(new Set([SKY_COLORS[0].top.toLowerCase()]));
});

test('the midnight sun is named in place of sunrise and sunset', () => {
  const scene = createScene({
    getSky: () => ({ ...NO_SUN_EVENTS, maxSunAltitudeDeg: 44, minSunAltitudeDeg: 3 }),
  });
  expect(listDistinctTexts(scene, 'sky').filter(text => /sun/i.test(text))).toEqual([
    'Midnight sun',
  ]);
});

test.each([true, false])('showsMoon %p decides whether the moon is drawn', showsMoon => {
  const { shapes } = createScene({}, { showsMoon });
  expect(shapes.some(shape => shape.fill === SEASCAPE_COLORS.moon)).toBe(showsMoon);
});

test('each turn is labelled with its time and height', () => {
  const scene = createScene({
    getHeightM: time => 1.9 + 2 * Math.sin((Math.PI * time) / (12 * HOUR_MS)),
  });
  expect(listDistinctTexts(scene, 'sky').filter(text => /^[HL]W/.test(text))).toEqual([
    'HW 06:00 · 3.9',
    'LW 18:00 · −0.1',
  ]);
});

test('a highlight covers exactly its hours', () => {
  const highlight = {
    label: 'Match',
    glyph: '✓',
    includesHour: hour => [300, 360].includes(hour.minuteOfDay),
  };
  const bands = createScene({}, { highlights: [highlight] }).shapes.filter(
    shape => shape.fill === SEASCAPE_COLORS.highlightBand,
  );
  expect(bands).toMatchObject([{ x: 5 * HOUR_WIDTH, width: 2 * HOUR_WIDTH }]);
});

test('a tile holds no more shapes in a 16-day scene than in a 2-day one', () => {
  const countFirstTileShapes = dayCount => splitIntoTiles(createScene({ dayCount }))[0].length;
  expect(countFirstTileShapes(16)).toBe(countFirstTileShapes(2));
});

test('turns under two hours apart share one label', () => {
  const getSawtoothHeightM = time => {
    const hour = (time / HOUR_MS) % 24;
    return hour <= 20 ? hour / 10 : Math.max(0, 42 - 2 * hour) + (hour - 24) / 10;
  };
  const texts = listDistinctTexts(createScene({ getHeightM: getSawtoothHeightM }), 'sky');
  expect(texts.filter(text => /^[HL]W/.test(text))).toEqual(['HW 20:00 · 2.0, LW 21:00 · −0.3']);
});

test('unrated hours have no band, so their dash differs from the Settled glyph', () => {
  const scene = createScene({ getWeather: () => ({ windMs: null }) });
  expect(listShapes(scene, 'comfort', 'rect').filter(rect => rect.radius)).toEqual([]);
});

test.each([
  [12, 'HW 04:30 · 4.4, 07:30 · 4.4'],
  [24, 'HW 08:30 · 4.4'],
])('the double high water of a %i-hour tide is first labelled %p', (periodHours, expectedText) => {
  const scene = createScene({ getHeightM: time => getDoubleHighWaterM(time, periodHours) });
  expect(listDistinctTexts(scene, 'sky').find(text => text.startsWith('HW'))).toBe(expectedText);
});
