import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { TextColumn } from './text-column';

export interface LegendRowProps {
  badge: ReactNode;
  text: string;
}

/** A badge and what it means. The texts of consecutive rows line up. */
export function LegendRow({ badge, text }: LegendRowProps) {
  return (
    <View className='min-h-10 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1'>
      <View className='min-w-24 items-start'>{badge}</View>
      <TextColumn minWidth={140}>
        <Text className='text-sm'>{text}</Text>
      </TextColumn>
    </View>
  );
}
