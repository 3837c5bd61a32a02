import { FlatList, View } from 'react-native';
import { Card, Heading, Sheet, Text } from '~/components/ui';
import { describeTideSize, type MarkDay } from '~/features/conditions';
import { TideTurnRow, type SiteConditions } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { formatDay } from '~/lib/format';
import type { TimeZone } from '~/lib/timeZone';
import type { ReactNode } from 'react';
import type { TideStation } from '~/contract';

function TideDayCard({ day, zone }: { day: MarkDay; zone: TimeZone }) {
  const { height, formatTime } = useFormatter();
  const size = describeTideSize(day);
  return (
    <Card accessible className='gap-2 py-3'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <Heading level={3}>{formatDay(day.day, 'short')}</Heading>
        <Text variant='detail'>
          {size === null ? 'No tides saved' : `${size} · range ${height.format(day.tideRangeM)}`}
        </Text>
      </View>
      <TideTurnRow turns={day.turns} zone={zone} />
      {day.flowSlacks.length > 0 && (
        <Text variant='detail'>
          Slack {day.flowSlacks.map(time => formatTime(time, zone)).join(', ')}
        </Text>
      )}
    </Card>
  );
}

export interface TideTableSheetProps {
  conditions: SiteConditions;
  station: TideStation;
  footer?: ReactNode;
  onClose: () => void;
}

export function TideTableSheet({ conditions, station, footer, onClose }: TideTableSheetProps) {
  return (
    <Sheet title='Tide table' onClose={onClose} footer={footer} hasOwnScroll>
      <FlatList
        tabIndex={0}
        data={conditions.days}
        keyExtractor={day => String(day.day)}
        initialNumToRender={7}
        contentContainerClassName='gap-2'
        ListHeaderComponent={
          <Text variant='detail'>
            {station.name}. Heights are above chart datum ({station.datum}).
          </Text>
        }
        renderItem={({ item }) => <TideDayCard day={item} zone={conditions.zone} />}
      />
    </Sheet>
  );
}
