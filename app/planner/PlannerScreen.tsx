import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen, ScreenHeader } from '~/components/ui';
import { SelectedMarkButton } from '~/features/mark';
import { PlannerSetup, PlanOverview, useFishingWindows } from '~/features/planner';
import { MenuButton } from '../navigation/HeaderButtons';
import type { PlannerRoutes } from '../navigation/routes';
import { StorageNotices } from '../StorageNotices';
import { PlannerGate } from './PlannerGate';

export function PlannerScreen({
  navigation,
}: NativeStackScreenProps<PlannerRoutes, 'PlannerHome'>) {
  const hasWindows = useFishingWindows().length > 0;
  const header = (
    <ScreenHeader title='Planner' leading={<MenuButton />}>
      <SelectedMarkButton className='mr-2 max-w-[45%]' />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <StorageNotices />
      <PlannerGate>
        {mark =>
          hasWindows ? (
            <PlanOverview
              mark={mark}
              onOpenSession={session =>
                navigation.navigate('Timeline', { markId: mark.id, session })
              }
              onCompareMarks={day => navigation.navigate('CompareMarks', { day })}
            />
          ) : (
            <PlannerSetup />
          )
        }
      </PlannerGate>
    </Screen>
  );
}
