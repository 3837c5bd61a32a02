import { useState } from 'react';
import { Button, ConfirmSheet, Sheet, showSaveError } from '~/components/ui';
import { removeWindow } from '../api/fishingWindows';
import { useWindowForm } from '../hooks/useWindowForm';
import type { FishingWindow } from '../model/fishingWindow';
import { WindowEditor } from './WindowEditor';

export interface WindowSheetProps {
  /** Absent for a new window. */
  savedWindow?: FishingWindow;
  onClose: () => void;
}

export function WindowSheet({ savedWindow, onClose }: WindowSheetProps) {
  const { form, submitForm } = useWindowForm(savedWindow, onClose);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  if (savedWindow && isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title='Remove this window?'
        message='The planner will stop looking for matches in these hours.'
        confirmLabel='Remove'
        onConfirm={() => void removeWindow(savedWindow.id).then(onClose, showSaveError)}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    );
  }

  return (
    <Sheet
      title={savedWindow ? 'Fishing window' : 'New fishing window'}
      footer={<Button label='Save window' onPress={submitForm} />}
      onClose={onClose}
    >
      <WindowEditor form={form} />
      {savedWindow && (
        <Button
          variant='outline'
          label='Remove window'
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </Sheet>
  );
}
