import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading } from './heading';
import { Icon } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step: usually one button. */
  children?: ReactNode;
}

/** Stands in for content that is empty, locked or unavailable. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className='w-full max-w-md items-center gap-2 self-center px-4 py-10'>
      <View className='mb-2 rounded-full bg-accent p-5'>
        <Icon as={icon} color='primary' size={32} />
      </View>
      <Heading className='text-center'>{title}</Heading>
      <Text className='text-center text-muted-foreground'>{message}</Text>
      {children && <View className='mt-4 w-full gap-2'>{children}</View>}
    </View>
  );
}
