import { getTierLimits, TierLimitError } from '~/features/plus';
import { toIsoInstant } from '~/lib/time';
import type { Clock } from '~/services/clock';
import type { Device } from '~/services/device';
import { storedMarkSchema, type Mark, type UnsavedMark } from '../model/mark';
import { marksTable } from '../store/marksTable';
import { excludeSavedMarks } from '../util/excludeSavedMarks';

export interface AddMarksServices {
  clock: Pick<Clock, 'getNow'>;
  device: Pick<Device, 'createId'>;
}

function appendMarks(
  { clock, device }: AddMarksServices,
  marks: readonly Mark[],
  unsavedMarks: readonly UnsavedMark[],
): readonly Mark[] {
  if (marks.length + unsavedMarks.length > getTierLimits().maxMarks) {
    throw new TierLimitError('maxMarks');
  }
  const now = toIsoInstant(clock.getNow());
  const addedMarks = unsavedMarks.map(mark =>
    storedMarkSchema.parse({ ...mark, id: device.createId(), createdAt: mark.createdAt ?? now }),
  );
  return [...marks, ...addedMarks];
}

/** Rejects with `TierLimitError` if the tier has no room. */
export function addMark(services: AddMarksServices, unsavedMark: UnsavedMark): Promise<void> {
  return marksTable.update(marks => appendMarks(services, marks, [unsavedMark]));
}

/**
 * Saves all of the marks that are not yet saved, or none, so a repeated call adds nothing. Rejects
 * with `TierLimitError` if they do not all fit.
 */
export function addImportedMarks(
  services: AddMarksServices,
  unsavedMarks: readonly UnsavedMark[],
): Promise<void> {
  return marksTable.update(marks =>
    appendMarks(services, marks, excludeSavedMarks(unsavedMarks, marks)),
  );
}
