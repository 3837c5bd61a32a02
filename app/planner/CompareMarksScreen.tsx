import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Screen, ScreenHeader } from '~/components/ui';
import { useSavedMark, useSelectedMark } from '~/features/mark';
import { ComparisonList } from '~/features/planner';
import { BackButton } from '../navigation/HeaderButtons';
import type { PlannerRoutes } from '../navigation/routes';
import { PlannerGate } from './PlannerGate';

export function CompareMarksScreen({
  navigation,
  route,
}: NativeStackScreenProps<PlannerRoutes, 'CompareMarks'>) {
  // Opening a timeline selects its mark, which must not reorder the list that it was opened from.
  const [originId] = useState(useSelectedMark()?.id ?? null);
  const origin = useSavedMark(originId);
  return (
    <Screen header={<ScreenHeader title='Compare marks' leading={<BackButton />} />}>
      <PlannerGate>
        {selectedMark => (
          <ComparisonList
            origin={origin ?? selectedMark}
            day={route.params.day}
            onChangeDay={day => navigation.setParams({ day })}
            onOpenSession={(markId, session) =>
              navigation.navigate('Timeline', { markId, session })
            }
          />
        )}
      </PlannerGate>
    </Screen>
  );
}
