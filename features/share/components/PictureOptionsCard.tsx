import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Card, ChoiceGroup, IconButton, SwitchRow, Text, type Choice } from '~/components/ui';
import type { MarkDay } from '~/features/conditions';
import { formatDay } from '~/lib/format';
import { formatCount } from '~/lib/text';
import { MAX_SHARED_DAYS, type PictureOptions } from '../model/picture';

export interface PictureOptionsCardProps {
  /** The days that the tier allows. */
  days: readonly MarkDay[];
  options: PictureOptions;
  onChange: (changes: Partial<PictureOptions>) => void;
  onLockedDayCount: (onUnlocked: () => void) => void;
}

function listDayCountChoices(availableDayCount: number): Choice<string>[] {
  return Array.from({ length: MAX_SHARED_DAYS }, (_, index) => {
    const choice = { value: String(index + 1), label: formatCount(index + 1, 'day') };
    return index < availableDayCount
      ? choice
      : { ...choice, icon: Lock, accessibleName: `${choice.label}, locked` };
  });
}

export function PictureOptionsCard({
  days,
  options,
  onChange,
  onLockedDayCount,
}: PictureOptionsCardProps) {
  const { firstDayIndex, dayCount, hidesName } = options;
  const endDates = new Set([days[firstDayIndex], days[firstDayIndex + dayCount - 1]]);

  function changeDayCount(value: string) {
    const applyDayCount = () => onChange({ dayCount: Number(value) });
    if (Number(value) > days.length) onLockedDayCount(applyDayCount);
    else applyDayCount();
  }

  return (
    <Card className='gap-3'>
      <View className='flex-row items-center gap-2'>
        <IconButton
          isOutlined
          icon={ChevronLeft}
          label='Earlier day'
          disabled={firstDayIndex === 0}
          onPress={() => onChange({ firstDayIndex: firstDayIndex - 1 })}
        />
        <Text variant='strong' aria-live='polite' className='flex-1 text-center'>
          {[...endDates].flatMap(day => (day ? formatDay(day.day, 'short') : [])).join(' to ')}
        </Text>
        <IconButton
          isOutlined
          icon={ChevronRight}
          label='Later day'
          disabled={firstDayIndex + dayCount >= days.length}
          onPress={() => onChange({ firstDayIndex: firstDayIndex + 1 })}
        />
      </View>
      <ChoiceGroup
        label='Days'
        choices={listDayCountChoices(days.length)}
        value={String(dayCount)}
        onChange={changeDayCount}
      />
      <SwitchRow
        label='Hide mark name'
        description='Leaves out the name and the stations'
        isOn={hidesName}
        onChange={isOn => onChange({ hidesName: isOn })}
      />
    </Card>
  );
}
