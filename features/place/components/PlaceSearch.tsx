import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Card, ListRow, SearchBox, Text } from '~/components/ui';
import type { Place } from '~/contract';
import { COORDINATE_MESSAGES } from '../model/coordinateProblem';
import { formatNauticalPosition } from '../util/formatPosition';
import { isPlaceName } from '../util/isPlaceName';
import { parseCoordinates } from '../util/parseCoordinates';
import { PlaceResults } from './PlaceResults';

export interface PlaceSearchProps {
  /** Coordinates typed into the search give a place with an empty name. */
  onPick: (place: Place) => void;
}

const NAME_WITH_NUMBERS_MESSAGE =
  'Search for the name without its numbers, or type only coordinates.';

function TypedPosition({ text, onPick }: PlaceSearchProps & { text: string }) {
  const { position, problem } = parseCoordinates(text);
  if (!position) {
    const isMeantAsPosition = /\d/.test(text) || problem === 'linkWithoutPosition';
    const message =
      problem === 'unknownText' ? NAME_WITH_NUMBERS_MESSAGE : COORDINATE_MESSAGES[problem];
    return isMeantAsPosition && <Text variant='detail'>{message}</Text>;
  }
  return (
    <Card className='p-1'>
      <ListRow
        icon={Crosshair}
        title='Use this position'
        description={formatNauticalPosition(position)}
        onPress={() => onPick({ ...position, name: '', region: '', country: '' })}
      />
    </Card>
  );
}

export function PlaceSearch({ onPick }: PlaceSearchProps) {
  const [text, setText] = useState('');
  const query = text.trim();

  function pickPlace(place: Place) {
    Keyboard.dismiss();
    setText('');
    onPick(place);
  }

  return (
    <View className='gap-2'>
      <SearchBox label='Search for a place' value={text} onChangeText={setText} />
      {isPlaceName(query) ? (
        <PlaceResults placeName={query} onPick={pickPlace} />
      ) : (
        <TypedPosition text={query} onPick={pickPlace} />
      )}
    </View>
  );
}
