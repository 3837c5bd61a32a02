import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { Button, EmptyState, ScreenScroll } from '~/components/ui';
import { useSelectedMark, type Mark } from '~/features/mark';
import { PlannerLock } from '~/features/planner';
import { useTierLimits } from '~/features/plus';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

/** Renders its children for the selected mark, or the next step if Plus or a mark is missing. */
export function PlannerGate({ children }: { children: (mark: Mark) => ReactNode }) {
  const { hasPlanner } = useTierLimits();
  const mark = useSelectedMark();
  const navigation = useRootNavigation();
  const openUpgrade = useOpenUpgrade();

  function openAddMark() {
    navigation.navigate('Sections', {
      screen: 'Marks',
      params: { screen: 'AddMark', initial: false },
    });
  }

  if (!hasPlanner) return <PlannerLock onUpgrade={() => openUpgrade('hasPlanner')} />;
  if (mark) return children(mark);
  return (
    <ScreenScroll>
      <EmptyState
        icon={MapPinPlus}
        title='The planner needs a mark'
        message='Tide and light depend on where you fish. Add a mark, then come back to plan it.'
      >
        <Button label='Add mark' onPress={openAddMark} />
      </EmptyState>
    </ScreenScroll>
  );
}
