import { GpxError, MAX_WAYPOINT_COUNT } from '../../model/gpxProblem';
import { createXmlParser, type XmlElement } from './parseXml';

const GPX_START_TAG = /[<:]gpx[\s/>]/;

/** The `wpt` elements of a document, with their content left unparsed for `parseWaypoint`. */
export function listWaypointElements(xml: string): XmlElement[] {
  if (!GPX_START_TAG.test(xml)) throw new GpxError('notGpx');
  if (xml.includes('<!ENTITY')) throw new GpxError('definesEntities');

  let waypointCount = 0;
  const parseOutline = createXmlParser({
    stopNodes: ['gpx.wpt', 'gpx.rte', 'gpx.trk'],
    updateTag(tagName) {
      if (tagName === 'wpt') waypointCount += 1;
      if (waypointCount > MAX_WAYPOINT_COUNT) throw new GpxError('tooManyWaypoints');
      return tagName;
    },
  });

  const root = parseOutline(xml);
  if (root.name !== 'gpx') throw new GpxError('notGpx');
  const elements = root.children.filter(child => child.name === 'wpt');
  if (elements.length > 0) return elements;
  const hasPaths = root.children.some(child => child.name === 'rte' || child.name === 'trk');
  throw new GpxError(hasPaths ? 'onlyRoutesOrTracks' : 'noWaypoints');
}
