import { formatDecimalPosition } from '~/features/place';
import { storedMarkSchema, type Mark } from '../model/mark';
import { marksTable } from '../store/marksTable';

type MarkChanges = Partial<Omit<Mark, 'id' | 'createdAt'>>;

function applyChanges(mark: Mark, changes: MarkChanges): Mark {
  // The editor shows a rounded position. Saving that back must not move an imported mark.
  const hasMoved = formatDecimalPosition({ ...mark, ...changes }) !== formatDecimalPosition(mark);
  return hasMoved
    ? { ...mark, tideStationId: undefined, flowStationId: undefined, ...changes }
    : { ...mark, ...changes, lat: mark.lat, lon: mark.lon };
}

/** Moving a mark clears the stations that were picked for its old position. */
export function editMark(markId: string, changes: MarkChanges): Promise<void> {
  return marksTable.update(marks =>
    marks.map(mark =>
      mark.id === markId ? storedMarkSchema.parse(applyChanges(mark, changes)) : mark,
    ),
  );
}
