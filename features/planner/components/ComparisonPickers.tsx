import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui';
import { formatDay } from '~/lib/format';
import { formatCount } from '~/lib/text';
import type { EpochDay } from '~/lib/time';
import type { ComparedMarks } from '../hooks/useComparedMarks';
import { ComparedDaySheet } from './ComparedDaySheet';
import { ComparedMarksSheet } from './ComparedMarksSheet';

function describeComparedMarks({ chosenIds, marks, sortedMarks }: ComparedMarks): string {
  if (chosenIds.length > 0) return `${chosenIds.length} chosen`;
  return marks.length < sortedMarks.length
    ? `Nearest ${marks.length}`
    : formatCount(marks.length, 'mark');
}

export interface ComparisonPickersProps {
  day: EpochDay;
  comparedMarks: ComparedMarks;
  onChangeDay: (day: EpochDay) => void;
}

/** The buttons that choose the day and the marks, with their sheets. */
export function ComparisonPickers({ day, comparedMarks, onChangeDay }: ComparisonPickersProps) {
  const [openSheet, setOpenSheet] = useState<'day' | 'marks' | null>(null);
  const dayLabel = formatDay(day, 'short');
  const marksLabel = describeComparedMarks(comparedMarks);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View className='flex-row flex-wrap gap-2'>
      <Button
        variant='tonal'
        size='compact'
        icon={CalendarDays}
        label={dayLabel}
        aria-label={`Choose a day: ${dayLabel}`}
        className='max-w-full grow'
        onPress={() => setOpenSheet('day')}
      />
      <Button
        variant='tonal'
        size='compact'
        icon={ListChecks}
        label={marksLabel}
        aria-label={`Choose marks: ${marksLabel}`}
        className='max-w-full grow'
        onPress={() => setOpenSheet('marks')}
      />
      {openSheet === 'day' && (
        <ComparedDaySheet
          origin={comparedMarks.origin}
          selectedDay={day}
          onPick={onChangeDay}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'marks' && (
        <ComparedMarksSheet comparedMarks={comparedMarks} onClose={closeSheet} />
      )}
    </View>
  );
}
