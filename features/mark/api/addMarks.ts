import { getTierLimits, TierLimitError } from '~/features/plus';
import { toIsoInstant } from '~/lib/time';
import type { Clock } from '~/services/clock';
import type { Device } from '~/services/device';
import { storedMarkSchema, type UnsavedMark } from '../model/mark';
import { marksTable } from '../store/marksTable';

export interface AddMarksServices {
  clock: Pick<Clock, 'getNow'>;
  device: Pick<Device, 'createId'>;
}

/** Saves all of `unsavedMarks` or none. Rejects with `TierLimitError` if they do not all fit. */
export function addMarks(
  { clock, device }: AddMarksServices,
  unsavedMarks: readonly UnsavedMark[],
): Promise<void> {
  const now = toIsoInstant(clock.getNow());
  return marksTable.update(marks => {
    if (marks.length + unsavedMarks.length > getTierLimits().maxMarks) {
      throw new TierLimitError('maxMarks');
    }
    const addedMarks = unsavedMarks.map(mark =>
      storedMarkSchema.parse({ ...mark, id: device.createId(), createdAt: mark.createdAt ?? now }),
    );
    return [...marks, ...addedMarks];
  });
}
