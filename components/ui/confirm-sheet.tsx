import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something destructive. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const footer = (
    <>
      <Button variant='destructive' label={confirmLabel} onPress={onConfirm} />
      <Button variant='outline' label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
    </Sheet>
  );
}
