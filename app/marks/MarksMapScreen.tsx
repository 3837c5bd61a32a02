import { useState } from 'react';
import { Screen, ScreenHeader } from '~/components/ui';
import { LibraryMap, type Mark } from '~/features/mark';
import { BackButton } from '../navigation/HeaderButtons';
import { useDeferredFocus } from '../navigation/useDeferredFocus';
import { MarkMenu } from './MarkMenu';
import { useOpenTimeline } from './useMarksNavigation';

export function MarksMapScreen() {
  const isFocused = useDeferredFocus();
  const openTimeline = useOpenTimeline();
  const [menuMark, setMenuMark] = useState<Mark | null>(null);
  return (
    <Screen header={<ScreenHeader title='Map of marks' leading={<BackButton />} />}>
      <LibraryMap isVisible={isFocused} onPress={openTimeline} onOpenMenu={setMenuMark} />
      {menuMark && <MarkMenu mark={menuMark} onClose={() => setMenuMark(null)} />}
    </Screen>
  );
}
