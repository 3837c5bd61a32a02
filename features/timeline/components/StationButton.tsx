import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionPressable, Icon, Text } from '~/components/ui';
import { describeStations, type Replies } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { useFormatter } from '~/features/settings';
import { StationSheet } from './StationSheet';

export interface StationButtonProps {
  mark: Mark;
  replies: Partial<Replies>;
}

/** Names the mark's stations under the screen's title, and opens the picker. */
export function StationButton({ mark, replies }: StationButtonProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lines = describeStations(mark, replies, useFormatter());
  return (
    <>
      {/* The touch target reaches up behind the title. */}
      <ActionPressable
        role='button'
        accessibilityHint='Opens the station picker'
        className='-mt-7 max-w-full flex-row items-center gap-1 self-start pt-7 active:opacity-60'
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
