import { createGpxDocument, createPickedFile, createWaypointXml } from '~/test/gpx';
import { readGpx } from '../readGpx';

const REEF = createWaypointXml('Reef');

function readFile(content) {
  return readGpx(createPickedFile(content));
}

async function readFirstWaypoint(content) {
  return (await readFile(createGpxDocument(content))).waypoints[0];
}

describe('names', () => {
  it.each([
    ['007', '007'],
    ['1E3', '1E3'],
    ['0', '0'],
    ['true', 'true'],
    ['<![CDATA[Cod &amp; <ling>]]>', 'Cod &amp; <ling>'],
    ['Cod &amp; Ling &lt;deep&gt;', 'Cod & Ling <deep>'],
    ['Cod & Ling', 'Cod & Ling'],
    ['Caf&#233; &#x1F41F;', 'Café 🐟'],
    ['&amp;lt; &constructor;', '&lt; &constructor;'],
    ['  North\r\n   buoy ', 'North buoy'],
    ['North\u00a0buoy', 'North buoy'],
    ['Two  spaces', 'Two  spaces'],
    ['🐟'.repeat(61), '🐟'.repeat(60)],
    [' ', '50°30.000′N 002°30.000′W'],
  ])('reads %j as %j', async (nameXml, name) => {
    expect(await readFirstWaypoint(createWaypointXml(nameXml))).toMatchObject({ name });
  });

  it('counts the waypoints that it shortens', async () => {
    const contents = await readFile(createGpxDocument(REEF + createWaypointXml('x'.repeat(61))));
    expect(contents.truncatedCount).toBe(1);
  });
});

describe('notes', () => {
  it.each([
    ['<cmt>Kelp</cmt><desc>Kelp</desc>', 'Kelp'],
    ['<cmt>12 m</cmt><desc>Kelp</desc>', 'Kelp\n12 m'],
    ['<cmt>Reef</cmt><desc>Reef</desc>', undefined],
  ])('reads %j as %j', async (xml, notes) => {
    const waypoint = await readFirstWaypoint(`<wpt lat="1" lon="2"><name>Reef</name>${xml}</wpt>`);
    expect(waypoint.notes).toBe(notes);
  });
});

describe('positions', () => {
  it.each([
    ['4.2E-4', 0.00042],
    [' +2.5 ', 2.5],
    ['-2,5', -2.5],
    ['0', 0],
    ['180', 180],
  ])('reads lon=%j', async (text, lon) => {
    expect(await readFirstWaypoint(createWaypointXml('Reef', '0', text))).toMatchObject({ lon });
  });

  it.each(['', 'north', '90.1', '0x10', '50.5N', 'NaN'])('skips lat=%j', async text => {
    const contents = await readFile(createGpxDocument(REEF + createWaypointXml('Bad', text)));
    expect(contents).toMatchObject({ waypoints: [{ name: 'Reef' }], invalidCount: 1 });
  });
});

describe('documents', () => {
  const createDocument = encoding => createGpxDocument(createWaypointXml('Grönö'), encoding);

  it.each([
    ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${createDocument('UTF-8')}`)],
    ['UTF-16', Buffer.from(`\ufeff${createDocument('UTF-16')}`, 'utf16le')],
    ['ISO-8859-1', Buffer.from(createDocument('ISO-8859-1'), 'latin1')],
    ['prefixed tags', '<g:gpx><g:wpt lon="2" lat="1"><g:name>Grönö</g:name></g:wpt></g:gpx>'],
  ])('reads %s', async (_, content) => {
    expect((await readFile(content)).waypoints).toMatchObject([{ name: 'Grönö' }]);
  });

  it('ignores route points, track points and comments', async () => {
    const others = `<rte><rtept lat="1" lon="1"/></rte><trk><trkpt lat="1" lon="1"/></trk><!--${REEF}-->`;
    expect((await readFile(createGpxDocument(others + REEF))).waypoints).toHaveLength(1);
  });

  it('reports progress between batches', async () => {
    const onProgress = jest.fn();
    await readGpx(createPickedFile(createGpxDocument(REEF.repeat(1000))), onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
  });
});

describe('refusals', () => {
  const NESTED = '<a>'.repeat(5000) + '</a>'.repeat(5000);

  it.each([
    ['an empty file', '', 'notGpx'],
    ['KML', '<kml><Placemark/></kml>', 'notGpx'],
    ['no content', createGpxDocument(''), 'noWaypoints'],
    ['only a track', createGpxDocument('<trk><trkseg/></trk>'), 'onlyRoutesOrTracks'],
    ['a cut between waypoints', `<gpx>${REEF}${REEF}`, 'malformed'],
    ['a cut inside a waypoint', `<gpx>${REEF}<wpt lat="1" lon="2"><na`, 'malformed'],
    ['an unclosed element', createGpxDocument(`${REEF}<metadata>${REEF}`), 'malformed'],
    ['a stray closing tag', createGpxDocument(`${REEF}</rte>${REEF}`), 'malformed'],
    ['two documents', createGpxDocument(REEF).repeat(2), 'malformed'],
    ['entities', `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>${REEF}</gpx>`, 'definesEntities'],
    ['deep nesting', createGpxDocument(REEF + NESTED), 'tooDeep'],
    ['deep nesting in a waypoint', createGpxDocument(createWaypointXml(NESTED)), 'tooDeep'],
    ['20,001 waypoints', createGpxDocument('<wpt/>'.repeat(20_001)), 'tooManyWaypoints'],
    [
      'Latin-1 declared as UTF-8',
      Buffer.from(createGpxDocument(createWaypointXml('Grönö')), 'latin1'),
      'wrongEncoding',
    ],
  ])('rejects %s', async (_, content, problem) => {
    await expect(readFile(content)).rejects.toMatchObject({ problem });
  });

  it('rejects a file over 25 MB without reading it', async () => {
    const file = { name: 'big.gpx', sizeBytes: 25 * 2 ** 20 + 1, readBytes: jest.fn() };
    await expect(readGpx(file)).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
