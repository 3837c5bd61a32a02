import { View } from 'react-native';
import { Button, Heading, ListRow, Sheet, showSaveError, Skeleton, Text } from '~/components/ui';
import type { Station } from '~/contract';
import {
  MAX_DEFAULT_SLACK_DISTANCE_KM,
  MAX_DEFAULT_TIDE_DISTANCE_KM,
  NO_FLOW_STATION,
  useSiteForecast,
  type Replies,
} from '~/features/forecast';
import { editMark, type Mark } from '~/features/mark';
import { useFormatter } from '~/features/settings';
import { StationRow, type StationField } from './StationRow';

export interface StationSheetProps {
  mark: Mark;
  replies: Partial<Replies>;
  onClose: () => void;
}

export function StationSheet({ mark, replies, onClose }: StationSheetProps) {
  const { describeDistance } = useFormatter();
  // If the backend no longer knows the picked station, the nearest one's reply still lists the others.
  const nearest = useSiteForecast({ lat: mark.lat, lon: mark.lon }, { dayCount: 1 });
  const tides = replies.tides ?? nearest.replies.tides;
  const flow = replies.flow ?? nearest.replies.flow;

  const defaultRules: Record<StationField, string> = {
    tideStationId: `The nearest within ${describeDistance(MAX_DEFAULT_TIDE_DISTANCE_KM)}`,
    flowStationId: `The nearest. Beyond ${describeDistance(MAX_DEFAULT_SLACK_DISTANCE_KM)}, plans take slack from high and low water`,
  };

  function pickStation(field: StationField, stationId: string | undefined) {
    editMark(mark.id, { [field]: stationId }).catch(showSaveError);
    onClose();
  }

  function renderRows(field: StationField, stations: Station[]) {
    return (
      <>
        <ListRow
          title='Automatic'
          description={defaultRules[field]}
          isSelected={mark[field] === undefined}
          onPress={() => pickStation(field, undefined)}
        />
        {stations.map(station => (
          <StationRow
            key={station.id}
            site={mark}
            station={station}
            field={field}
            isSelected={station.id === mark[field]}
            onPress={() => pickStation(field, station.id)}
          />
        ))}
      </>
    );
  }

  return (
    <Sheet title='Stations' onClose={onClose}>
      <Text variant='detail'>
        The nearest station is sometimes on other water. Pick the one that matches your mark.
      </Text>
      <Heading level={3}>Tide station</Heading>
      {tides && (
        <View role='radiogroup' aria-label='Tide station' className='-mx-3 -mt-2'>
          {renderRows('tideStationId', tides.nearby)}
        </View>
      )}
      {!tides && nearest.isLoading && <Skeleton className='h-40' />}
      {!tides && !nearest.isLoading && (
        <>
          <Text>The list of stations needs a signal.</Text>
          <Button variant='outline' label='Retry' onPress={() => void nearest.retry()} />
        </>
      )}
      {flow && flow.nearby.length > 0 && (
        <>
          <Heading level={3}>Tide flow station</Heading>
          <View role='radiogroup' aria-label='Tide flow station' className='-mx-3 -mt-2'>
            {renderRows('flowStationId', flow.nearby)}
            <ListRow
              title='No tide flow'
              description='Hides the flow row and wind against tide'
              isSelected={mark.flowStationId === NO_FLOW_STATION}
              onPress={() => pickStation('flowStationId', NO_FLOW_STATION)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
