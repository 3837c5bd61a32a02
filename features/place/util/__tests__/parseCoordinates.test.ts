import fc from 'fast-check';
import { formatDecimalPosition, formatNauticalPosition } from '../formatPosition';
import { parseCoordinates } from '../parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '54.25, -4.75',
    '54.25, −4.75',
    '54.25,-4.75',
    '54.25-4.75',
    '54.25, - 4.75',
    '54.25 / –4.75.',
    ' 54.25\r\n\t-4.75\n',
    '\u200e54.25,\u00a0-4.75',
    '５４．２５，－４．７５',
    '(+54.25°, -004.75°)',
    '"54.25","-4.75"',
    '{"lng":-4.75,"lat":54.25}',
    'Latitude: 54.25 Longitude: -4.75',
    '54,25; -4,75',
    '54,25,-4,75',
    '54,25 -4,75',
    '54.25n 4.75w',
    '54.25 4.75W',
    '4.75° W, 54.25° N',
    'N54.25W4.75',
    'N54 15.000 W004 45.000',
    '54 15 -4 45',
    '54º15´N 4º45´W',
    "54°15,000' N 4°45,000' W",
    '54°15′·00N., 4°45′·00W.',
    '54°15\'00.0"N 4°45\'00.0"W',
    "54°15'00''N 4°45'00''W",
    '54-15.0N 004-45.0W',
    '54:15:00N 4:45:00W',
    '54d15m00sN 4d45m00sW',
    '54 deg 15 min North, 4 deg 45 min West (WGS84)',
    '5415.000,N,00445.000,W',
    'geo:54.25,-4.75,3;u=10',
    'geo:0,0?q=54.25,-4.75(Reef)',
    'Try here https://maps.google.com/?q=54.25%2C+-4.75',
    'https://www.google.co.uk/maps/place/Reef/@54.1,-4.6,14z/data=!8m2!3d54.25!4d-4.75',
    'https://www.google.com/maps/@54.25,-4.75,14z',
    'https://maps.apple.com/?q=Reef&ll=54.25,-4.75',
    'https://www.openstreetmap.org/?mlat=54.25&mlon=-4.75#map=9/54.1/-4.6',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({ position: { lat: 54.25, lon: -4.75 } });
  });

  it.each([
    ["50°45', −0°30'", 50.75, -0.5],
    ['0,0', 0, 0],
    ['0S 0W', 0, 0],
    ['-90, 180', -90, 180],
    ['S36 30 E174 45', -36.5, 174.75],
  ])('keeps the signs and limits of %j', (text, lat, lon) => {
    expect(parseCoordinates(text)).toEqual({ position: { lat, lon } });
  });

  it.each([
    ['  ', 'empty'],
    ['54.25', 'missingLongitude'],
    ["4°45'W", 'missingLatitude'],
    ["54°15'N 4°45'", 'missingLetter'],
    ['95N 4W', 'latitudeRange'],
    ['174.75, -36.5', 'swappedAxes'],
    ['54, 180.001', 'longitudeRange'],
    ['54 60N 4 45W', 'minutesRange'],
    ['54 15 60N 4 45 00W', 'secondsRange'],
    ['54 15 025N 4 45 040W', 'secondsRange'],
    ['54N 4S', 'twoLatitudes'],
    ['54E 4W', 'twoLongitudes'],
    ['-54.25N 4.75W', 'conflictingSign'],
    ['Lat 4W Lon 54N', 'conflictingLabel'],
    ["54.2°15'N 4°45'W", 'earlyDecimal'],
    ["15'54°N 4°45'W", 'unitOrder'],
    ['54.15.250N 4.45.500W', 'extraDecimalPoint'],
    ['54,25', 'ambiguousComma'],
    ['54,25,4', 'ambiguousComma'],
    ['54,25 4', 'ambiguousComma'],
    ['54.25 - 4.75', 'ambiguousDash'],
    ['54 15 4', 'ambiguousSplit'],
    ['54N15 4W45', 'ambiguousSplit'],
    ['-4.75,54.25,0', 'ambiguousSplit'],
    ['54.25N 4.75O', 'letterO'],
    ['SC 214 845', 'unknownText'],
    ['https://maps.app.goo.gl/a1b2', 'linkWithoutPosition'],
    ['https://maps.example.com/?ll=-4.75,54.25', 'linkWithoutPosition'],
    ['geo:0,0?q=Peel', 'linkWithoutPosition'],
  ])('rejects %j as %s', (text, problem) => {
    expect(parseCoordinates(text)).toEqual({ problem });
  });

  it('rejects text over 2,000 characters', () => {
    expect(parseCoordinates('1'.repeat(2001))).toEqual({ problem: 'tooLong' });
  });

  it.each([
    ['decimal', formatDecimalPosition],
    ['nautical', formatNauticalPosition],
  ])('reads any position back from the %s format, to about a metre', (_, formatPosition) => {
    const positions = fc.record({
      lat: fc.integer({ min: -90e7, max: 90e7 }).map(value => value / 1e7),
      lon: fc.integer({ min: -180e7, max: 180e7 }).map(value => value / 1e7),
    });
    fc.assert(
      fc.property(positions, expected => {
        const { position } = parseCoordinates(formatPosition(expected));
        expect(Math.abs(position.lat - expected.lat)).toBeLessThan(1e-5);
        expect(Math.abs(position.lon - expected.lon)).toBeLessThan(1e-5);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
