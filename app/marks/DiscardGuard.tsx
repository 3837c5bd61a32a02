import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '~/components/ui';

/** Asks before any button, gesture or link closes a screen that has unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title='Discard your changes?'
      message='What you entered here hasn’t been saved.'
      confirmLabel='Discard'
      cancelLabel='Keep editing'
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
