import { useFocusEffect } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { IconButton, ScreenHeader } from '~/components/ui';
import type { Mark, MarkSelection } from '~/features/mark';
import { formatCount } from '~/lib/text';

export interface SelectionHeaderProps {
  selection: MarkSelection;
  /** What "Select all" selects: the marks that match the search. */
  listedMarks: readonly Mark[];
}

export function SelectionHeader({ selection, listedMarks }: SelectionHeaderProps) {
  const { checkedIds, checkedMarks, checkMarks, endSelection } = selection;
  const areAllChecked = listedMarks.every(mark => checkedIds?.has(mark.id));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [endSelection]),
  );

  return (
    <ScreenHeader
      title={formatCount(checkedMarks.length, 'selected', 'selected')}
      leading={<IconButton icon={X} label='Cancel selection' onPress={endSelection} />}
    >
      <IconButton
        icon={areAllChecked ? ListX : ListChecks}
        color='primary'
        label={areAllChecked ? 'Select none' : 'Select all'}
        onPress={() => checkMarks(areAllChecked ? [] : listedMarks)}
      />
    </ScreenHeader>
  );
}
