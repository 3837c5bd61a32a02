import { useState } from 'react';
import { MarkMenuSheet, type Mark } from '~/features/mark';
import { RemoveMarksSheet } from './RemoveMarksSheet';
import { useMarksNavigation } from './useMarksNavigation';

export interface MarkMenuProps {
  mark: Mark;
  onClose: () => void;
}

export function MarkMenu({ mark, onClose }: MarkMenuProps) {
  const navigation = useMarksNavigation();
  const [isRemoving, setIsRemoving] = useState(false);

  function openEditor() {
    onClose();
    navigation.navigate('EditMark', { markId: mark.id });
  }

  if (isRemoving) return <RemoveMarksSheet marks={[mark]} onClose={onClose} />;
  return (
    <MarkMenuSheet
      mark={mark}
      onEdit={openEditor}
      onRemove={() => setIsRemoving(true)}
      onClose={onClose}
    />
  );
}
