import type { Mark } from '../../model/mark';
import type { WaypointExtension } from '../../model/waypoint';
import { toSingleLine } from '../markText';

const HEADER = [
  '<?xml version="1.0" encoding="UTF-8"?>',
  '<gpx version="1.1" creator="Youngflood" xmlns="http://www.topografix.com/GPX/1/1" xmlns:yf="urn:youngflood:gpx:1">',
];

/** Everything outside XML 1.0's `Char` production, which not even a reference can express. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A parser reads a literal carriage return as a line feed. */
const XML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\r': '&#13;',
};

function removeNonXmlCharacters(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '');
}

function writeElement(name: string, text: string): string {
  const escapedText = text.replace(/[&<>\r]/g, character => XML_ESCAPES[character] ?? character);
  return `<${name}>${escapedText}</${name}>`;
}

function writeExtension(extension: WaypointExtension): string {
  const json = JSON.stringify(extension).replace(
    NON_XML_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `<extensions>${writeElement('yf:youngflood', json)}</extensions>`;
}

/** The shortest digits that read back exactly, with no exponent, which `xsd:decimal` forbids. */
function writeDegrees(degrees: number): string {
  const [mantissa = '', exponent] = String(Math.abs(degrees)).split('e-');
  if (exponent === undefined) return String(degrees);
  const sign = degrees < 0 ? '-' : '';
  return `${sign}0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`;
}

function writeWaypoint(mark: Mark): string {
  const { kind, facing, tideStationId, flowStationId, createdAt } = mark;
  const extension: WaypointExtension = { kind, facing, tideStationId, flowStationId, createdAt };

  const name = toSingleLine(removeNonXmlCharacters(mark.name));
  const notes = removeNonXmlCharacters(mark.notes ?? '').trim() || undefined;
  // GPX longitudes stop short of +180.
  const lon = mark.lon === 180 ? -180 : mark.lon;
  if (name !== mark.name) extension.name = mark.name;
  if (notes !== mark.notes || notes === name) extension.notes = mark.notes;
  if (lon !== mark.lon) extension.lon = 180;

  // The GPX schema fixes this order.
  const children = [
    writeElement('time', createdAt),
    writeElement('name', name),
    ...(notes === undefined ? [] : [writeElement('desc', notes)]),
    writeElement('type', kind),
    writeExtension(extension),
  ];
  return [
    `  <wpt lat="${writeDegrees(mark.lat)}" lon="${writeDegrees(lon)}">`,
    ...children.map(child => `    ${child}`),
    '  </wpt>',
  ].join('\n');
}

/** A GPX 1.1 document, from which `readGpx` restores every member of each mark but its id. */
export function writeGpx(marks: readonly Mark[]): string {
  return [...HEADER, ...marks.map(writeWaypoint), '</gpx>', ''].join('\n');
}
