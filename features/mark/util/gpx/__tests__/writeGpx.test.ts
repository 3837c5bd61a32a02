import fc from 'fast-check';
import { COMPASS_POINTS } from '~/lib/geo';
import { createPickedFile } from '~/test/gpx';
import { createMarkLibrary } from '~/test/markLibrary';
import { PIER } from '~/test/marks';
import { MARK_KINDS } from '../../../model/mark';
import { createGpxFiles } from '../createGpxFiles';
import { readGpx } from '../readGpx';
import { writeGpx } from '../writeGpx';

const characters = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'&<>"\'\\ \t\r\n\0\u0085\u2028\ufeff\uffff\ud83d0', '&amp;', ']]>', '&#13;'),
);
const texts = fc.string({ unit: characters, maxLength: 12 });
const marks = fc.record(
  {
    name: texts.filter(name => name.trim() !== ''),
    lat: fc.double({ min: -90, max: 90, noNaN: true }).map(lat => lat + 0),
    lon: fc.double({ min: -180, max: 180, noNaN: true }).map(lon => lon + 0),
    kind: fc.constantFrom(...MARK_KINDS),
    createdAt: fc.constant(PIER.createdAt),
    notes: texts,
    facing: fc.constantFrom(...COMPASS_POINTS),
    tideStationId: texts,
    flowStationId: texts,
  },
  { requiredKeys: ['name', 'lat', 'lon', 'kind', 'createdAt'] },
);

async function exportAndImport(savedMarks) {
  return (await readGpx(createPickedFile(writeGpx(savedMarks)))).waypoints;
}

describe('writeGpx', () => {
  it('is restored exactly by an import, whatever the marks hold', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(marks, { minLength: 1, maxLength: 4 }), async expected => {
        expect(await exportAndImport(expected)).toEqual(expected);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it.each([{ lon: 180 }, { notes: PIER.name }])('restores a mark with %j', async members => {
    expect(await exportAndImport([{ ...PIER, ...members }])).toMatchObject([members]);
  });

  it.each([
    [{ name: 'Cod & Ling <deep>' }, '<name>Cod &amp; Ling &lt;deep&gt;</name>'],
    [{ notes: 'Bell\u0007 buoy' }, '<desc>Bell buoy</desc>'],
    [{ lon: -0.0000002 }, 'lon="-0.0000002"'],
    [{ lon: 180 }, 'lon="-180"'],
  ])('writes %j as %s', (members, xml) => {
    expect(writeGpx([{ ...PIER, ...members }])).toContain(xml);
  });
});

describe('createGpxFiles', () => {
  const NOW = new Date(2027, 0, 8, 12).getTime();

  it('names the file by the date alone', () => {
    expect(createGpxFiles([PIER], NOW)).toMatchObject([
      { name: 'youngflood-marks-2027-01-08.gpx' },
    ]);
  });

  it('splits a library that one import could not take', () => {
    expect(createGpxFiles(createMarkLibrary(20_001), NOW).map(file => file.name)).toEqual([
      'youngflood-marks-2027-01-08-1-of-2.gpx',
      'youngflood-marks-2027-01-08-2-of-2.gpx',
    ]);
  });
});
