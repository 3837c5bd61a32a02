import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenScroll } from '~/components/ui';
import { useLayoutSize } from '~/hooks/useLayoutSize';

/** Twice the width of a calendar with 44 pt days, and its margins. */
const TWO_PANE_MIN_WIDTH = 700;

export interface PaneLayoutProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two panes that scroll separately where there is room, and otherwise one column. */
export function PaneLayout({ primary, secondary }: PaneLayoutProps) {
  const [size, handleLayout] = useLayoutSize();
  const hasTwoPanes = size !== null && size.width >= TWO_PANE_MIN_WIDTH;
  return (
    <View className='flex-1 flex-row' onLayout={handleLayout}>
      {size && (
        <ScreenScroll
          className='flex-1'
          contentContainerClassName={hasTwoPanes ? 'gap-3 pr-0' : 'gap-3'}
        >
          {primary}
          {!hasTwoPanes && secondary}
        </ScreenScroll>
      )}
      {hasTwoPanes && (
        <ScreenScroll className='flex-1' contentContainerClassName='gap-3'>
          {secondary}
        </ScreenScroll>
      )}
    </View>
  );
}
