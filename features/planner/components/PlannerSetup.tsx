import { View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { Button, Card, Heading, Text } from '~/components/ui';
import { useSiteForecast, useUtcToday } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import type { EpochDay } from '~/lib/time';
import { useWindowForm } from '../hooks/useWindowForm';
import { CRITERIA, CRITERION_LABELS } from '../model/plannerPrefs';
import { CriterionEditor } from './CriterionEditor';
import { MoonSwitch } from './MoonSwitch';
import { PaneLayout } from './PaneLayout';
import { WindowEditor } from './WindowEditor';

function FirstWindowCard() {
  const { form, submitForm } = useWindowForm();
  return (
    <Card className='gap-4'>
      <View className='gap-1'>
        <Heading>Fishing windows</Heading>
        <Text variant='detail'>
          You have none yet. Say when you’re free to fish, and the planner finds the days on which
          tide and light suit you.
        </Text>
      </View>
      <WindowEditor form={form} />
      <Button label='Save window' onPress={submitForm} />
    </Card>
  );
}

function PreferencesCard() {
  return (
    <Card className='gap-4'>
      <Heading>Preferences</Heading>
      {CRITERIA.map(criterion => (
        <FieldFrame key={criterion} label={CRITERION_LABELS[criterion]}>
          <CriterionEditor criterion={criterion} />
        </FieldFrame>
      ))}
      <MoonSwitch />
    </Card>
  );
}

export interface PlannerSetupProps {
  mark: Mark;
  onCompareMarks: (day: EpochDay) => void;
}

/** The planner until it has a window: every editor, open. Comparing marks needs no window. */
export function PlannerSetup({ mark, onCompareMarks }: PlannerSetupProps) {
  const utcToday = useUtcToday();
  const today = useSiteForecast(mark, { dayCount: 1 }).today ?? utcToday;
  return (
    <PaneLayout
      primary={<FirstWindowCard />}
      secondary={
        <>
          <PreferencesCard />
          <Button variant='outline' label='Compare marks' onPress={() => onCompareMarks(today)} />
        </>
      }
    />
  );
}
