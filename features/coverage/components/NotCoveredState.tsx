import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Button, EmptyState } from '~/components/ui';

export function NotCoveredState({ onOpenCoverage }: { onOpenCoverage: () => void }) {
  return (
    <EmptyState
      icon={MapPinOff}
      title='Not covered here'
      message='The fish guide has no list for this mark. Its tides, weather and light still work.'
    >
      <Button variant='tonal' label='See the coverage list' onPress={onOpenCoverage} />
    </EmptyState>
  );
}
