import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EmptyState, ScreenScroll } from '~/components/ui';
import { MarkCardList, type Mark, type MarkSelection } from '~/features/mark';
import { useDeferredFocus } from '../navigation/useDeferredFocus';
import { MarkMenu } from './MarkMenu';
import { useOpenTimeline } from './useMarksNavigation';

export interface MarkLibraryProps {
  listedMarks: readonly Mark[];
  selection: MarkSelection;
}

export function MarkLibrary({ listedMarks, selection }: MarkLibraryProps) {
  const isFocused = useDeferredFocus();
  const openTimeline = useOpenTimeline();
  const [menuMark, setMenuMark] = useState<Mark | null>(null);

  if (listedMarks.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={SearchX}
          title='No mark matches'
          message='Search looks in names and notes. Try fewer words.'
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <MarkCardList
        marks={listedMarks}
        isVisible={isFocused}
        checkedIds={selection.checkedIds}
        onPress={selection.checkedIds ? selection.toggleMark : openTimeline}
        onLongPress={selection.toggleMark}
        onOpenMenu={setMenuMark}
      />
      {menuMark && <MarkMenu mark={menuMark} onClose={() => setMenuMark(null)} />}
    </>
  );
}
