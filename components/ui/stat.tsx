import { View } from 'react-native';
import { Text } from './text';

export interface StatProps {
  label: string;
  value: string;
  detail?: string;
  className?: string;
}

/** A figure between its name and a line of detail, read by screen readers as one. */
export function Stat({ label, value, detail, className }: StatProps) {
  return (
    <View accessible className={className}>
      <Text variant='caption'>{label}</Text>
      <Text variant='figure'>{value}</Text>
      {detail !== undefined && <Text variant='caption'>{detail}</Text>}
    </View>
  );
}
