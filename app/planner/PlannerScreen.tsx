import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen } from '~/components/ui';
import { SelectedMarkButton } from '~/features/mark';
import { PlannerSetup, PlanOverview, useFishingWindows } from '~/features/planner';
import { browseMonthOfDay } from '~/features/species';
import type { EpochDay } from '~/lib/time';
import type { PlannerRoutes } from '../navigation/routes';
import { SectionHeader } from '../navigation/SectionHeader';
import { useRootNavigation } from '../navigation/useRootNavigation';
import { StorageNotices } from '../StorageNotices';
import { PlannerGate } from './PlannerGate';

export function PlannerScreen({
  navigation,
}: NativeStackScreenProps<PlannerRoutes, 'PlannerHome'>) {
  const hasWindows = useFishingWindows().length > 0;
  const rootNavigation = useRootNavigation();

  function openComparison(day: EpochDay) {
    navigation.navigate('CompareMarks', { day });
  }

  function openSpecies(day: EpochDay) {
    browseMonthOfDay(day);
    rootNavigation.navigate('Sections', {
      screen: 'Species',
      params: { screen: 'SpeciesList', pop: true },
    });
  }

  return (
    <Screen header={<SectionHeader title='Planner' markButton={<SelectedMarkButton />} />}>
      <StorageNotices />
      <PlannerGate>
        {mark =>
          hasWindows ? (
            <PlanOverview
              mark={mark}
              onOpenSession={session =>
                navigation.navigate('Timeline', { markId: mark.id, session })
              }
              onCompareMarks={openComparison}
              onOpenSpecies={openSpecies}
            />
          ) : (
            <PlannerSetup mark={mark} onCompareMarks={openComparison} />
          )
        }
      </PlannerGate>
    </Screen>
  );
}
