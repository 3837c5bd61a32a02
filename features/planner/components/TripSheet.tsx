import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { DateField } from '~/components/form';
import { Button, Sheet, showSaveError, Text } from '~/components/ui';
import type { EpochDay } from '~/lib/time';
import { editPrefs } from '../api/editPrefs';
import { createTripDraftSchema, type DaySpan } from '../model/trip';
import { getTripLimits } from '../util/planSpan';

const DEFAULT_TRIP_NIGHTS = 7;

export interface TripSheetProps {
  trip: DaySpan | null;
  today: EpochDay;
  onClose: () => void;
}

export function TripSheet({ trip, today, onClose }: TripSheetProps) {
  const limits = getTripLimits(today);
  const { control, getValues, handleSubmit, setValue } = useForm<DaySpan>({
    resolver: zodResolver(createTripDraftSchema(limits)),
    defaultValues: trip ?? { firstDay: today, lastDay: today + DEFAULT_TRIP_NIGHTS },
  });
  const fieldProps = { control, minDay: limits.firstDay, maxDay: limits.lastDay };

  function saveTrip(newTrip: DaySpan | null) {
    editPrefs({ trip: newTrip }).then(onClose, showSaveError);
  }

  function keepLastDayAfter(firstDay: EpochDay) {
    if (getValues('lastDay') >= firstDay) return;
    const lastDay = Math.min(firstDay + DEFAULT_TRIP_NIGHTS, limits.lastDay);
    setValue('lastDay', lastDay, { shouldValidate: true });
  }

  const footer = (
    <>
      <Button label='Plan this trip' onPress={() => void handleSubmit(saveTrip)()} />
      {trip && <Button variant='outline' label='Clear trip dates' onPress={() => saveTrip(null)} />}
    </>
  );
  return (
    <Sheet title='Trip dates' footer={footer} onClose={onClose}>
      <Text variant='detail'>Plan only the days of a trip, up to twelve months ahead.</Text>
      <DateField {...fieldProps} name='firstDay' label='First day' onPick={keepLastDayAfter} />
      <DateField {...fieldProps} name='lastDay' label='Last day' />
    </Sheet>
  );
}
