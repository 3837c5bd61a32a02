import type { PickedFile } from '~/services/files';
import { GpxError, MAX_GPX_BYTES } from '../../model/gpxProblem';
import type { GpxContents } from '../../model/waypoint';
import { decodeXmlBytes } from './decodeXmlBytes';
import { listWaypointElements } from './listWaypointElements';
import { parseWaypoint } from './parseWaypoint';

const WAYPOINTS_PER_BATCH = 250;

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Reads in batches, so that the screen can draw between them. Rejects a bad file with `GpxError`. */
export async function readGpx(
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<GpxContents> {
  if (file.sizeBytes > MAX_GPX_BYTES) throw new GpxError('tooLarge');
  const elements = listWaypointElements(decodeXmlBytes(await file.readBytes()));

  const contents: GpxContents = { waypoints: [], invalidCount: 0, truncatedCount: 0 };
  for (const [index, element] of elements.entries()) {
    if (index > 0 && index % WAYPOINTS_PER_BATCH === 0) {
      onProgress?.(index / elements.length);
      await yieldToEventLoop();
    }
    const result = parseWaypoint(element);
    if (result) contents.waypoints.push(result.waypoint);
    else contents.invalidCount += 1;
    if (result?.isTruncated) contents.truncatedCount += 1;
  }
  return contents;
}
