import { useWindowDimensions, View } from 'react-native';
import { Card, Stat, Text, TextColumn } from '~/components/ui';
import type { SiteConditions } from '~/features/forecast';
import type { CompassPoint } from '~/lib/geo';
import { useReading } from '../hooks/useReading';
import type { Highlight } from '../model/scene';
import type { ReadingStore } from '../store/readingStore';
import { ComfortButton } from './ComfortButton';
import { HourSlider } from './HourSlider';

export interface ReadoutCardProps {
  conditions: SiteConditions;
  store: ReadingStore;
  highlights: readonly Highlight[];
  facing?: CompassPoint;
  /** The width of the screen's content, which decides how many figures fit in a row. */
  availableWidth: number;
}

/** Wide enough that no figure wraps, so the card keeps its height while the timeline scrolls. */
const MIN_STAT_WIDTH = 82;
const HORIZONTAL_SPACING = 50;
const MIN_SINGLE_ROW_WIDTH = 800;

/** The hour under the reading line, in words and figures. */
export function ReadoutCard({
  conditions,
  store,
  highlights,
  facing,
  availableWidth,
}: ReadoutCardProps) {
  const { fontScale } = useWindowDimensions();
  const reading = useReading(store, conditions, facing);
  const { description } = reading;

  const maxColumnCount = Math.max(
    1,
    Math.floor((availableWidth - HORIZONTAL_SPACING) / (MIN_STAT_WIDTH * fontScale)),
  );
  const hasEmptyCell = description.stats.length % maxColumnCount !== 0;
  const stats = hasEmptyCell ? [...description.stats, description.sunStat] : description.stats;
  const columnWidth = `${100 / Math.min(stats.length, maxColumnCount)}%` as const;
  const isSingleRow = availableWidth >= MIN_SINGLE_ROW_WIDTH * fontScale;

  const statGrid = (
    <View className={isSingleRow ? 'flex-1 flex-row' : 'flex-row flex-wrap gap-y-1'}>
      {stats.map((stat, index) => (
        <View key={index} style={{ width: columnWidth }}>
          <Stat {...stat} />
        </View>
      ))}
    </View>
  );

  return (
    <Card role='region' aria-label='Read-out' className='mx-3 gap-1 px-3 pb-2.5 pt-1'>
      <View className='min-h-11 flex-row flex-wrap items-center justify-between'>
        <TextColumn
          minWidth={isSingleRow ? 144 : 112}
          className={isSingleRow ? 'grow-0' : undefined}
        >
          <HourSlider store={store} reading={reading} highlights={highlights} />
        </TextColumn>
        {isSingleRow && statGrid}
        <View className={isSingleRow ? 'w-40 items-end' : 'max-w-full'}>
          <ComfortButton reading={reading} />
        </View>
      </View>
      {!isSingleRow && statGrid}
      {description.extras !== null && <Text variant='caption'>{description.extras}</Text>}
    </Card>
  );
}
