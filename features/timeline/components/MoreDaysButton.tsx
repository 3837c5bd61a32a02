import Lock from 'lucide-react-native/icons/lock';
import { Button } from '~/components/ui';
import { TIER_LIMITS } from '~/features/plus';

export function MoreDaysButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      size='compact'
      icon={Lock}
      label={`${TIER_LIMITS.plus.forecastDays} days with Plus`}
      onPress={() => onPress()}
    />
  );
}
