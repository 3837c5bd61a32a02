import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionPressable, Icon, Text } from '~/components/ui';
import { describeStations, type Replies } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { useFormatter } from '~/features/settings';
import { mergeClasses } from '~/lib/mergeClasses';
import { StationSheet } from './StationSheet';

export interface StationButtonProps {
  mark: Mark;
  replies: Partial<Replies>;
  /** Under the title, the touch target reaches up behind it. */
  isUnderTitle?: boolean;
}

/** Names the mark's stations, and opens the picker. */
export function StationButton({ mark, replies, isUnderTitle }: StationButtonProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lines = describeStations(mark, replies, useFormatter());
  return (
    <>
      <ActionPressable
        role='button'
        accessibilityHint='Opens the station picker'
        className={mergeClasses(
          'max-w-full flex-row items-center gap-1 self-start',
          isUnderTitle ? '-mt-7 pt-7' : 'min-h-11 px-4',
        )}
        onPress={() => setIsPickerOpen(true)}
      >
        <View className='shrink flex-row flex-wrap gap-x-3'>
          {(lines.length > 0 ? lines : ['Tide station']).map(line => (
            <Text key={line} variant='caption' className='shrink'>
              {line}
            </Text>
          ))}
        </View>
        <Icon as={ChevronDown} size={14} color='muted-foreground' />
      </ActionPressable>
      {isPickerOpen && (
        <StationSheet mark={mark} replies={replies} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
