import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';
import { Banner, Button } from '~/components/ui';
import type { LocationResult } from '~/services/location';
import type { LocationRequest } from '../hooks/useLocationRequest';

/** A phone that shares only its approximate location is out by a kilometre or more. */
const MAX_PRECISE_RADIUS_M = 100;

function getWarning(result: LocationResult): string | null {
  switch (result.status) {
    case 'denied':
      return 'Location is off for Youngflood. Search for a place or enter coordinates, or allow location in your phone’s settings.';
    case 'unavailable':
      return 'Your phone couldn’t find its position. Try again under open sky, search for a place or enter coordinates.';
    case 'found':
      return (result.accuracyM ?? 0) > MAX_PRECISE_RADIUS_M
        ? 'Your phone gave only a rough position. Check it before you save.'
        : null;
  }
}

export function LocationButton({ request }: { request: LocationRequest }) {
  const warning = request.result && getWarning(request.result);
  return (
    <View className='gap-2'>
      <Button
        variant='tonal'
        size='compact'
        icon={LocateFixed}
        label={request.isPending ? 'Finding your position…' : 'Use my location'}
        isBusy={request.isPending}
        className='max-w-full self-start'
        onPress={request.start}
      />
      {warning && <Banner icon={LocateOff} tone='warning' message={warning} />}
    </View>
  );
}
