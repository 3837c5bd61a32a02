import { act, renderHook } from '@testing-library/react-native';
import { createMarkLibrary } from '~/test/markLibrary';
import { useWaypointChoice } from '../useWaypointChoice';

/** The free tier has room for the first three, which start checked. */
const WAYPOINTS = createMarkLibrary(5);

function toggleBeforeRender(indexes) {
  const { result } = renderHook(() => useWaypointChoice(WAYPOINTS));
  const choices = indexes.map(index => result.current.getChoice(WAYPOINTS[index]));
  act(() => choices.forEach(choice => choice.onToggle()));
  return result.current.chosenWaypoints.map(waypoint => WAYPOINTS.indexOf(waypoint));
}

it('applies each of several toggles made before a render', () => {
  expect(toggleBeforeRender([0, 1])).toEqual([2]);
});

it('ignores a toggle that would exceed the tier’s limit', () => {
  expect(toggleBeforeRender([0, 3, 4])).toEqual([1, 2, 3]);
});
