import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField } from '~/components/form';
import type { Place } from '~/contract';
import {
  COORDINATE_MESSAGES,
  formatDecimalPosition,
  formatNauticalPosition,
  LocationButton,
  parseCoordinates,
  PinMap,
  PlaceSearch,
  useLocationRequest,
} from '~/features/place';
import type { Position } from '~/lib/geo';
import type { MarkDraftForm } from '../../hooks/useMarkDraftForm';
import { createDraftFromPlace } from '../../model/markDraft';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/** Search, typing, the phone's location and the pin all set the one `coordinates` field. */
export function PositionFields({ form }: { form: MarkDraftForm }) {
  const { control, getValues, setValue } = form;
  const { position, problem } = parseCoordinates(useWatch({ control, name: 'coordinates' }));
  const locationRequest = useLocationRequest(setPosition);

  function setPosition(nextPosition: Position) {
    setValue('coordinates', formatDecimalPosition(nextPosition), AS_USER_INPUT);
  }

  /** A slow fix must not replace a position that was chosen while it was pending. */
  function choosePosition(nextPosition: Position) {
    locationRequest.cancel();
    setPosition(nextPosition);
  }

  function choosePlace(place: Place) {
    choosePosition(place);
    const hasOwnName = !['', getValues('offeredName')].includes(getValues('name'));
    if (hasOwnName || place.name === '') return;
    const { name } = createDraftFromPlace(place);
    setValue('offeredName', name);
    setValue('name', name, AS_USER_INPUT);
  }

  return (
    <>
      <PlaceSearch onPick={choosePlace} />
      <TextField
        control={control}
        name='coordinates'
        label='Coordinates'
        placeholder='A position or a map link'
        hint={
          position
            ? `${formatDecimalPosition(position)}\n${formatNauticalPosition(position)}`
            : COORDINATE_MESSAGES[problem]
        }
        // Android's numeric keypads have no N, S, E or W.
        keyboardType={Platform.select({ ios: 'numbers-and-punctuation' })}
        autoCapitalize='characters'
        autoCorrect={false}
        onChange={locationRequest.cancel}
      />
      <LocationButton request={locationRequest} />
      <PinMap position={position} onMove={choosePosition} />
    </>
  );
}
