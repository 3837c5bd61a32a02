import { View, type ViewProps } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { ActionPressable, type ActionPressableProps } from './action-pressable';

const CARD_CLASSES = 'rounded-2xl border border-border bg-card p-4';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: ActionPressableProps) {
  return (
    <ActionPressable
      role='button'
      feedback='background'
      className={mergeClasses(CARD_CLASSES, className)}
      {...props}
    />
  );
}
