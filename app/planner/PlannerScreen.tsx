import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen } from '~/components/ui';
import { PlannerSetup, PlanOverview, useFishingWindows } from '~/features/planner';
import type { PlannerRoutes } from '../navigation/routes';
import { StorageNotices } from '../StorageNotices';
import { PlannerGate } from './PlannerGate';
import { PlannerHeader } from './PlannerHeader';

export function PlannerScreen({
  navigation,
}: NativeStackScreenProps<PlannerRoutes, 'PlannerHome'>) {
  const hasWindows = useFishingWindows().length > 0;
  return (
    <Screen header={<PlannerHeader />}>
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
