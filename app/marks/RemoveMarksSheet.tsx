import { ConfirmSheet, showSaveError, showToast } from '~/components/ui';
import { removeMarks, undoRemoval, type Mark, type Removal } from '~/features/mark';
import { TierLimitError } from '~/features/plus';
import { formatCount } from '~/lib/text';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

export interface RemoveMarksSheetProps {
  marks: readonly Mark[];
  onRemoved?: () => void;
  onClose: () => void;
}

/** Asks, removes, then offers Undo. */
export function RemoveMarksSheet({ marks, onRemoved, onClose }: RemoveMarksSheetProps) {
  const openUpgrade = useOpenUpgrade();
  const onlyMark = marks.length === 1 ? marks[0] : undefined;
  const subject = onlyMark ? `“${onlyMark.name}”` : formatCount(marks.length, 'mark');

  function restoreMarks(removal: Removal) {
    const retryRestore = () => restoreMarks(removal);
    undoRemoval(removal).catch((error: unknown) => {
      if (error instanceof TierLimitError) return openUpgrade(error.reason, retryRestore);
      const message = `${subject} couldn’t be put back. Check that your phone has free space.`;
      showToast({ message, action: { label: 'Retry', onPress: retryRestore } });
    });
  }

  function offerUndo(removal: Removal) {
    onRemoved?.();
    const action = { label: 'Undo', onPress: () => restoreMarks(removal) };
    showToast({ message: `${subject} removed`, action });
  }

  function confirmRemoval() {
    onClose();
    removeMarks(marks.map(mark => mark.id)).then(offerUndo, showSaveError);
  }

  return (
    <ConfirmSheet
      title={`Remove ${subject}?`}
      message={`${onlyMark ? 'Its position' : 'Their positions'} and notes will be deleted from this phone.`}
      confirmLabel='Remove'
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
