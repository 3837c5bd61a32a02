import { correctPhases, getConvention, getPhaseCorrections } from '../phaseCorrections';

function correctConstituent(stationId, name, isoDate = '2027-01-08') {
  const corrections = getPhaseCorrections(getConvention(stationId), new Date(isoDate));
  return correctPhases(stationId, [{ name, amplitude: 1, phase: 0 }], corrections)[0];
}

test.each([
  ['noaa/8443970', 180],
  ['kartverket/BGO', 180],
  ['ticon/penarth-pen-gbr-cco', 180],
  ['ticon/example-nld-rws', 0],
  ['ticon/example-deu-wsv', 0],
])('M3 at %s is turned by %d°', (stationId, expected) => {
  expect(correctConstituent(stationId, 'M3').phase).toBe(expected);
});

test.each([
  ['S3', 180],
  ['T3', 180],
  ['SGM', 180],
  ['R3', 90],
  ['3L2', 90],
  ['2MK5', 90],
  ['2MO5', -90],
  ['M2', 0],
])("TICON's %s is turned by %d°", (name, expectedDeg) => {
  expect(correctConstituent('ticon/example', name).phase).toBe(expectedDeg);
});

test("Hong Kong's M2 is delayed by one hour, which is 28.984°", () => {
  expect(correctConstituent('ticon/hong_kong-329-hkg-uhslc_fd', 'M2').phase).toBeCloseTo(28.984, 3);
});

test("TICON's 3N2 becomes an N2 whose drifting phase gives it a speed of 28.4350877° an hour", () => {
  const n2Speed = 28.4397295;
  const today = correctConstituent('ticon/example', '3N2', '2027-01-08');
  const tomorrow = correctConstituent('ticon/example', '3N2', '2027-01-09');
  expect(today.name).toBe('N2');
  expect(n2Speed - (tomorrow.phase - today.phase) / 24).toBeCloseTo(28.4350877, 6);
});
