import { DAY_MS, MINUTE_MS } from '~/lib/time';
import { checkTideStation } from '~/scripts/server/sweep/checkTideStation';
import { tideCatalog } from '~/server/station/tideStations';
import { computeMeanRangeM } from '../computeMeanRange';
import meanRanges from '../meanRanges.json';
import { predictTide } from '../predictTide';

// NOAA CO-OPS predictions above MLLW (public domain). The last two are Kartverket's (CC BY 4.0),
// moved from mean sea level to chart datum.
test.each([
  ['Boston', 'noaa/8443970', 'HW', '2024-12-01T03:53Z', 2.655],
  ['Boston', 'noaa/8443970', 'LW', '2024-12-01T22:21Z', 0.069],
  ['Friday Harbor', 'noaa/9449880', 'LW', '2026-07-15T06:58Z', 2.128],
  ['Friday Harbor', 'noaa/9449880', 'LW', '2026-07-15T19:02Z', -0.891],
  ['Hull, a subordinate', 'noaa/8444351', 'HW', '2026-10-23T01:14Z', 2.785],
  ['Nurse Channel, a subordinate', 'noaa/TEC4635', 'LW', '2026-07-15T07:27Z', -0.054],
  ["Crescent City, with M1's extra half turn", 'noaa/9419750', 'HW', '2010-01-01T08:13Z', 1.92],
  ["Crescent City, with M1's extra half turn", 'noaa/9419750', 'LW', '2010-01-01T13:10Z', 0.945],
  ['Bergen', 'kartverket/BGO', 'LW', '2030-07-01T04:05Z', 0.373],
  ['Bergen', 'kartverket/BGO', 'HW', '2030-07-01T10:17Z', 1.399],
])('%s (%s) has its published %s at %s', (_, id, type, isoTime, heightM) => {
  const time = Date.parse(isoTime);
  const withinOneMinute = { start: time - MINUTE_MS, end: time + MINUTE_MS + 1 };
  const { events } = predictTide(tideCatalog.findById(id).record, withinOneMinute);
  expect(events).toMatchObject([{ type }]);
  expect(Math.abs(events[0].heightM - heightM)).toBeLessThan(0.02);
});

test.each([
  ['a 12 m range', 'ticon/penarth-pen-gbr-cco'],
  ['a double high water', 'ticon/southampton-sou-gbr-da_idh'],
  ['a diurnal tide', 'noaa/8729840'],
  ['a high water at New Year', 'noaa/9465137'],
  ['offsets that bring its turns close together', 'noaa/TEC4769'],
  ['ratios that put its highs below its lows for days', 'noaa/8664131'],
])('a station with %s holds every invariant over a year', (_, id) => {
  expect(checkTideStation(tideCatalog.findById(id), 2027)).toEqual([]);
});

test("Hong Kong's curve is delayed by an hour", () => {
  const { record } = tideCatalog.findById('ticon/hong_kong-329-hkg-uhslc_fd');
  const start = Date.parse('2027-01-08');
  const interval = { start, end: start + DAY_MS / 2 };
  const uncorrected = predictTide({ ...record, id: 'ticon/other' }, interval).curve.heightsM;
  expect(predictTide(record, interval).curve.heightsM.slice(2)).toEqual(uncorrected.slice(0, -2));
});

describe('meanRanges.json', () => {
  test('lists exactly the stations of the catalog', () => {
    expect(Object.keys(meanRanges.rangesM)).toEqual(tideCatalog.stations.map(({ id }) => id));
  });

  test('agrees with the current predictions', () => {
    const station = tideCatalog.findById('noaa/9414290');
    expect(computeMeanRangeM(station, meanRanges.year)).toBe(meanRanges.rangesM[station.id]);
  });
});

test("Southampton's second high waters are secondary peaks, and its flood stand is not", () => {
  const start = Date.parse('2027-01-08');
  const { record } = tideCatalog.findById('ticon/southampton-sou-gbr-da_idh');
  const { secondaryPeaks } = predictTide(record, { start, end: start + DAY_MS });
  expect(secondaryPeaks.map(({ type, time }) => `${type} ${time.slice(11, 13)}h`)).toEqual([
    'HW 13h',
    'HW 23h',
  ]);
});
