import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { Heading } from './heading';

export interface ScreenHeaderProps {
  title: string;
  maxTitleLines?: number;
  subtitle?: ReactNode;
  /** The menu, back or close button. */
  leading?: ReactNode;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  maxTitleLines = 2,
  subtitle,
  leading,
  children,
}: ScreenHeaderProps) {
  return (
    <View
      className={mergeClasses('min-h-14 flex-row items-center gap-1 px-2 py-1', !leading && 'pl-4')}
    >
      {leading}
      <View className='flex-1 py-1.5'>
        <Heading level={1} numberOfLines={maxTitleLines}>
          {title}
        </Heading>
        {subtitle}
      </View>
      {children}
    </View>
  );
}
