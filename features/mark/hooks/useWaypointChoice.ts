import { useState } from 'react';
import { toggleMember } from '~/lib/toggleMember';
import type { Waypoint } from '../model/waypoint';
import { useRemainingMarkCount } from './useRemainingMarkCount';

/** Which waypoints to import: all if the tier has room, or else the angler's choice of them. */
export function useWaypointChoice(waypoints: readonly Waypoint[]) {
  const remainingCount = useRemainingMarkCount();
  const [checked, setChecked] = useState(() => new Set(waypoints.slice(0, remainingCount)));
  const mustChoose = waypoints.length > remainingCount;

  function toggleWaypoint(waypoint: Waypoint) {
    setChecked(previous => {
      const isFull = !previous.has(waypoint) && previous.size >= remainingCount;
      return isFull ? previous : toggleMember(previous, waypoint);
    });
  }

  function getChoice(waypoint: Waypoint) {
    if (!mustChoose) return undefined;
    const isChecked = checked.has(waypoint);
    return {
      isChecked,
      isDisabled: !isChecked && checked.size >= remainingCount,
      onToggle: () => toggleWaypoint(waypoint),
    };
  }

  const chosenWaypoints = mustChoose ? [...checked] : waypoints;
  return { chosenWaypoints, mustChoose, remainingCount, getChoice };
}
