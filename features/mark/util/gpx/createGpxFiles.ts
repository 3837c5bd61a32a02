import { lightFormat } from 'date-fns/lightFormat';
import type { OutgoingFile } from '~/services/files';
import { MAX_GPX_BYTES, MAX_WAYPOINT_COUNT } from '../../model/gpxProblem';
import type { Mark } from '../../model/mark';
import { writeGpx } from './writeGpx';

function encodeWithinLimits(marks: readonly Mark[]): Uint8Array[] {
  if (marks.length <= MAX_WAYPOINT_COUNT) {
    const bytes = new TextEncoder().encode(writeGpx(marks));
    if (bytes.length <= MAX_GPX_BYTES) return [bytes];
  }
  const middleIndex = Math.ceil(marks.length / 2);
  return [marks.slice(0, middleIndex), marks.slice(middleIndex)].flatMap(encodeWithinLimits);
}

/** One file, or several if one would be over the import limits: a backup must always restore. */
export function createGpxFiles(marks: readonly Mark[], now: number): OutgoingFile[] {
  const baseName = `youngflood-marks-${lightFormat(now, 'yyyy-MM-dd')}`;
  return encodeWithinLimits(marks).map((content, index, parts) => ({
    name: `${baseName}${parts.length > 1 ? `-${index + 1}-of-${parts.length}` : ''}.gpx`,
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    content,
  }));
}
