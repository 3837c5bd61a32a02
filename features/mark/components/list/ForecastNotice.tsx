import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Icon, Text } from '~/components/ui';
import { mergeClasses } from '~/lib/mergeClasses';

export interface ForecastNoticeProps {
  notice: string | null;
  className?: string;
}

/** A caption rather than a banner, because it stays in view under a list. */
export function ForecastNotice({ notice, className }: ForecastNoticeProps) {
  if (notice === null) return null;
  return (
    <View
      role='status'
      className={mergeClasses('flex-row items-center justify-center gap-1.5 px-4 pt-2', className)}
    >
      <Icon as={Info} color='primary' size={14} />
      <Text variant='caption' className='shrink font-semibold text-primary'>
        {notice}
      </Text>
    </View>
  );
}
