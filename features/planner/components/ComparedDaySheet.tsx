import { View } from 'react-native';
import { Sheet } from '~/components/ui';
import type { Mark } from '~/features/mark';
import type { EpochDay } from '~/lib/time';
import { useMarkPlan } from '../hooks/useMarkPlan';
import { containsDay } from '../util/calendar';
import { getTripLimits } from '../util/planSpan';
import { DayCell } from './DayCell';
import { MonthCalendar } from './MonthCalendar';

export interface ComparedDaySheetProps {
  /** The calendar shows this mark's fills. */
  origin: Mark;
  selectedDay: EpochDay;
  onPick: (day: EpochDay) => void;
  onClose: () => void;
}

export function ComparedDaySheet({ origin, selectedDay, onPick, onClose }: ComparedDaySheetProps) {
  const { days, today } = useMarkPlan(origin);
  const span = getTripLimits(today);

  function pickDay(day: EpochDay) {
    onPick(day);
    onClose();
  }

  return (
    <Sheet title='Choose a day' onClose={onClose}>
      <View className='-mx-[15px]'>
        <MonthCalendar
          span={span}
          initialDay={selectedDay}
          renderDay={day => (
            <DayCell
              day={day}
              plannerDay={days.find(candidate => candidate.day === day)}
              isHighlighted={day === selectedDay}
              isDisabled={!containsDay(span, day)}
              onPress={() => pickDay(day)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
