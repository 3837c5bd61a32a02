import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Banner, Card, ListRow, Skeleton, Text } from '~/components/ui';
import type { Place } from '~/contract';
import { joinDetails } from '~/lib/text';
import { usePlaceSearch } from '../hooks/usePlaceSearch';

export interface PlaceResultsProps {
  placeName: string;
  onPick: (place: Place) => void;
}

export function PlaceResults({ placeName, onPick }: PlaceResultsProps) {
  const { data, isError, refetch } = usePlaceSearch(placeName);
  if (isError) {
    return (
      <Banner
        icon={CloudOff}
        tone='warning'
        message='Place search can’t be reached. You can still enter coordinates.'
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (!data) return <Skeleton className='h-16' />;
  if (data.places.length === 0) {
    return (
      <Text role='status' variant='detail'>
        No place found. Try the nearest town, then move the pin.
      </Text>
    );
  }
  return (
    <Card className='p-1'>
      {data.places.map(place => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lon}`}
          icon={MapPin}
          title={place.name}
          description={joinDetails([place.region, place.country], ', ')}
          onPress={() => onPick(place)}
        />
      ))}
      <Text variant='caption' className='px-3 py-2'>
        {data.credits.map(credit => credit.text).join(' · ')}
      </Text>
    </Card>
  );
}
