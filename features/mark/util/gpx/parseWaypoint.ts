import { formatNauticalPosition } from '~/features/place';
import { parseJson } from '~/lib/parseJson';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../model/mark';
import { waypointExtensionSchema, type Waypoint } from '../../model/waypoint';
import { toSingleLine, truncateText } from '../markText';
import { createXmlParser, type XmlElement } from './parseXml';

/** GPX allows neither an exponent nor a decimal comma, but some apps write them. */
const DEGREES = /^[+-]?(?:\d+(?:[.,]\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

const parseXml = createXmlParser();

function parseDegrees(attribute: string | undefined, maxDegrees: number): number | null {
  const text = attribute?.trim().replace('−', '-') ?? '';
  if (!DEGREES.test(text)) return null;
  const degrees = Number(text.replace(',', '.'));
  return Math.abs(degrees) <= maxDegrees ? degrees : null;
}

function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find(child => child.name === name);
}

/** Plotters put notes in `desc` or `cmt`, and often fill them with copies of each other or the name. */
function readNotes(content: XmlElement, waypointName: string): string {
  const texts = ['desc', 'cmt'].map(name => findChild(content, name)?.text.trim());
  return [...new Set(texts)].filter(text => text && text !== waypointName).join('\n');
}

/** Reads an element from `listWaypointElements`; `null` if its position is missing or invalid. */
export function parseWaypoint(
  element: XmlElement,
): { waypoint: Waypoint; isTruncated: boolean } | null {
  const lat = parseDegrees(element.attributes.lat, 90);
  const lon = parseDegrees(element.attributes.lon, 180);
  if (lat === null || lon === null) return null;

  const content = parseXml(`<wpt>${element.text}</wpt>`);
  const fullName = toSingleLine(findChild(content, 'name')?.text ?? '');
  const fullNotes = readNotes(content, fullName);
  const name = truncateText(fullName, MAX_NAME_LENGTH).trimEnd();
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);
  const extensionJson = findChild(findChild(content, 'extensions'), 'youngflood')?.text ?? null;
  return {
    waypoint: {
      lat,
      lon,
      // A name made from the position is the same at every import, so duplicates are still found.
      name: name || formatNauticalPosition({ lat, lon }),
      notes: notes || undefined,
      ...parseJson(extensionJson, waypointExtensionSchema),
    },
    isTruncated: name !== fullName || notes !== fullNotes,
  };
}
