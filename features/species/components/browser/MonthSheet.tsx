import { View } from 'react-native';
import { ListRow, Sheet, TextColumn } from '~/components/ui';
import type { Month } from '../../model/season';
import { MONTHS } from '../../util/calendar';
import { formatMonth } from '../../util/formatMonths';

interface MonthSheetProps {
  selectedMonth: Month;
  currentMonth: Month;
  onSelect: (month: Month) => void;
  onClose: () => void;
}

export function MonthSheet({ selectedMonth, currentMonth, onSelect, onClose }: MonthSheetProps) {
  return (
    <Sheet title='Choose a month' onClose={onClose}>
      <View role='radiogroup' aria-label='Month' className='flex-row flex-wrap gap-1'>
        {MONTHS.map(month => (
          <TextColumn key={month} minWidth={128}>
            <ListRow
              title={formatMonth(month, 'long')}
              description={month === currentMonth ? 'This month' : undefined}
              isSelected={month === selectedMonth}
              className='min-h-[60px]'
              onPress={() => onSelect(month)}
            />
          </TextColumn>
        ))}
      </View>
    </Sheet>
  );
}
