import { View } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';

/** A placeholder block in the shape of content that is loading. `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  return <View aria-hidden className={mergeClasses('rounded-xl bg-muted', className)} />;
}
