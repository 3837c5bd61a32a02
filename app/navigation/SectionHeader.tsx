import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScreenHeader } from '~/components/ui';
import { MenuButton } from './HeaderButtons';

/** Above this, the title and the mark's name do not fit on one line of a phone. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

export interface SectionHeaderProps {
  title: string;
  markButton: ReactNode;
}

/** The header of a section that works on the selected mark. */
export function SectionHeader({ title, markButton }: SectionHeaderProps) {
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <ScreenHeader
      title={title}
      leading={<MenuButton />}
      subtitle={isStacked && <View className='max-w-full self-start'>{markButton}</View>}
    >
      {!isStacked && <View className='mr-2 max-w-[45%]'>{markButton}</View>}
    </ScreenHeader>
  );
}
