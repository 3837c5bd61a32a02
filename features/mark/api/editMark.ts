import { storedMarkSchema, type Mark } from '../model/mark';
import { marksTable } from '../store/marksTable';

export function editMark(
  markId: string,
  changes: Partial<Omit<Mark, 'id' | 'createdAt'>>,
): Promise<void> {
  return marksTable.update(marks =>
    marks.map(mark =>
      mark.id === markId ? storedMarkSchema.parse({ ...mark, ...changes }) : mark,
    ),
  );
}
