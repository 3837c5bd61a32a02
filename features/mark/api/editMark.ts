import { formatDecimalPosition } from '~/features/place';
import { getDistanceKm } from '~/lib/geo';
import { storedMarkSchema, type Mark } from '../model/mark';
import { marksTable } from '../store/marksTable';

type MarkChanges = Partial<Omit<Mark, 'id' | 'createdAt'>>;

/** A move within this distance corrects the position, and leaves the mark on the same water. */
const MAX_CORRECTION_KM = 0.5;

function applyChanges(mark: Mark, changes: MarkChanges): Mark {
  const editedMark = { ...mark, ...changes };
  // The editor shows a rounded position. Saving that back must not move an imported mark.
  if (formatDecimalPosition(editedMark) === formatDecimalPosition(mark)) {
    return { ...editedMark, lat: mark.lat, lon: mark.lon };
  }
  if (getDistanceKm(mark, editedMark) <= MAX_CORRECTION_KM) return editedMark;
  return { ...editedMark, tideStationId: undefined, flowStationId: undefined };
}

/** Moving a mark to other water clears the stations that were picked for its old position. */
export function editMark(markId: string, changes: MarkChanges): Promise<void> {
  return marksTable.update(marks =>
    marks.map(mark =>
      mark.id === markId ? storedMarkSchema.parse(applyChanges(mark, changes)) : mark,
    ),
  );
}
