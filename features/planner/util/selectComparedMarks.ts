import type { Mark } from '~/features/mark';
import { getDistanceKm } from '~/lib/geo';
import { MAX_COMPARED_MARKS } from '../model/comparison';

/** `origin` itself, then the other marks from the nearest to the furthest. */
export function sortMarksFrom(origin: Mark, marks: readonly Mark[]): Mark[] {
  const otherMarks = marks
    .filter(mark => mark.id !== origin.id)
    .map(mark => ({ mark, distanceKm: getDistanceKm(origin, mark) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ mark }) => mark);
  return [origin, ...otherMarks];
}

/** The chosen marks that still exist, or else the nearest. `sortedMarks` is from `sortMarksFrom`. */
export function selectComparedMarks(
  sortedMarks: readonly Mark[],
  chosenIds: readonly string[],
): Mark[] {
  const chosenMarks = sortedMarks.filter(mark => chosenIds.includes(mark.id));
  return (chosenMarks.length > 0 ? chosenMarks : sortedMarks).slice(0, MAX_COMPARED_MARKS);
}
