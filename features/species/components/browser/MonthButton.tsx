import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button } from '~/components/ui';
import { useTierLimits } from '~/features/plus';
import type { Month } from '../../model/season';
import type { OpenUpgrade } from '../../model/upgrade';
import { editGuideView } from '../../store/guideViewStore';
import { formatMonth } from '../../util/formatMonths';
import { MonthSheet } from './MonthSheet';

export interface MonthButtonProps {
  month: Month;
  currentMonth: Month;
  onUpgrade: OpenUpgrade;
}

export function MonthButton({ month, currentMonth, onUpgrade }: MonthButtonProps) {
  const { hasAllMonths } = useTierLimits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthName = formatMonth(month, 'long');

  function openSheet() {
    setIsSheetOpen(true);
  }

  function selectMonth(selectedMonth: Month) {
    editGuideView({ month: selectedMonth === currentMonth ? null : selectedMonth });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        variant={month === currentMonth ? 'tonal' : 'primary'}
        size='compact'
        icon={hasAllMonths ? CalendarDays : Lock}
        label={monthName}
        aria-label={`Month: ${monthName}`}
        accessibilityHint={hasAllMonths ? undefined : 'Other months need Plus'}
        onPress={hasAllMonths ? openSheet : () => onUpgrade('hasAllMonths', openSheet)}
      />
      {isSheetOpen && (
        <MonthSheet
          selectedMonth={month}
          currentMonth={currentMonth}
          onSelect={selectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
