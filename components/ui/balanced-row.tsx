import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from '~/hooks/useTextScale';

export interface BalancedRowProps {
  /** Each must fill its share with `flex-1`. */
  items: ReactElement[];
  /** At the default text size. */
  minItemWidth: number;
  gap: number;
}

/** Equal columns whose two halves wrap as units, so that seven items become 4 + 3, never 6 + 1. */
export function BalancedRow({ items, minItemWidth, gap }: BalancedRowProps) {
  const columnWidth = minItemWidth * useTextScale() + gap;
  const middleIndex = Math.ceil(items.length / 2);
  const halves = [items.slice(0, middleIndex), items.slice(middleIndex)].filter(
    half => half.length > 0,
  );
  return (
    <View className='w-full flex-row flex-wrap' style={{ gap }}>
      {halves.map((half, index) => (
        <View
          key={index}
          className='max-w-full flex-row'
          style={{ gap, flexGrow: half.length, flexBasis: half.length * columnWidth - gap }}
        >
          {half}
        </View>
      ))}
    </View>
  );
}
