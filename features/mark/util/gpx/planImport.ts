import type { ImportPlan } from '../../model/importPlan';
import { MAX_NOTES_LENGTH, type Mark } from '../../model/mark';
import type { GpxContents, Waypoint } from '../../model/waypoint';
import { excludeSavedMarks } from '../excludeSavedMarks';
import { truncateText } from '../markText';

/** Repeats become one waypoint that holds the notes of each. */
function mergeRepeats(waypoints: readonly Waypoint[]): Waypoint[] {
  const groups = new Map<string, { waypoint: Waypoint; notes: Set<string> }>();
  for (const waypoint of waypoints) {
    const { name, lat, lon, kind } = waypoint;
    // Marks in a backup may share a name and position, and still differ in kind or station.
    const isFromBackup = kind !== undefined;
    const key = JSON.stringify(isFromBackup ? waypoint : [name, lat, lon]);
    const group = groups.get(key) ?? { waypoint, notes: new Set() };
    if (waypoint.notes) group.notes.add(waypoint.notes);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ waypoint, notes }) => ({
    ...waypoint,
    notes: truncateText([...notes].join('\n'), MAX_NOTES_LENGTH) || waypoint.notes,
  }));
}

/** Leaves out waypoints with a saved mark's name and position, and repeats within the file. */
export function planImport(contents: GpxContents, savedMarks: readonly Mark[]): ImportPlan {
  const unsaved = excludeSavedMarks(contents.waypoints, savedMarks);
  const distinct = mergeRepeats(unsaved);
  return {
    waypoints: distinct,
    truncatedCount: contents.truncatedCount,
    skipCounts: {
      invalid: contents.invalidCount,
      alreadySaved: contents.waypoints.length - unsaved.length,
      repeated: unsaved.length - distinct.length,
      notChosen: 0,
    },
  };
}
