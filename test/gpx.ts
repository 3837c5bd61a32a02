import type { PickedFile } from '~/services/files';

export function createGpxDocument(content: string, encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

export function createWaypointXml(nameXml: string, lat = '50.5', lon = '-2.5'): string {
  return `<wpt lat="${lat}" lon="${lon}"><name>${nameXml}</name></wpt>`;
}

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'marks.gpx', sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}
