import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, IconButton, Text } from '~/components/ui';
import { formatDay, getMonthStart } from '~/lib/format';
import { clamp } from '~/lib/math';
import type { EpochDay } from '~/lib/time';
import { useFirstWeekday } from '../hooks/useFirstWeekday';
import type { DaySpan } from '../model/trip';
import { addMonthsToDay, listMonthWeeks, listWeekdays } from '../util/calendar';
import { formatWeekday } from '../util/describeWindow';

export interface MonthCalendarProps {
  span: DaySpan;
  /** A day of the month to open on. */
  initialDay: EpochDay;
  renderDay: (day: EpochDay) => ReactNode;
}

/** Pages through the months that `span` touches. */
export function MonthCalendar({ span, initialDay, renderDay }: MonthCalendarProps) {
  const firstWeekday = useFirstWeekday();
  const [visibleDay, setVisibleDay] = useState(initialDay);
  const monthStart = getMonthStart(clamp(visibleDay, span.firstDay, span.lastDay));
  const nextMonthStart = addMonthsToDay(monthStart, 1);

  return (
    <View>
      <View className='flex-row items-center pl-3'>
        <Heading aria-live='polite' className='flex-1'>
          {formatDay(monthStart, 'month')}
        </Heading>
        <IconButton
          icon={ChevronLeft}
          label='Previous month'
          disabled={monthStart <= span.firstDay}
          onPress={() => setVisibleDay(monthStart - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label='Next month'
          disabled={nextMonthStart > span.lastDay}
          onPress={() => setVisibleDay(nextMonthStart)}
        />
      </View>
      <View aria-hidden className='flex-row pb-1'>
        {listWeekdays(firstWeekday).map(weekday => (
          <Text key={weekday} variant='caption' className='flex-1 text-center'>
            {formatWeekday(weekday).charAt(0)}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} className='flex-row'>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} className='flex-1'>
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
