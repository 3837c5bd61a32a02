import { useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { ListRow, Sheet } from '~/components/ui';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useServices } from '~/hooks/useServices';
import { formatCount } from '~/lib/text';
import { useSavedMark, useSavedMarks } from '../../hooks/useSavedMarks';
import type { Mark } from '../../model/mark';
import { MarkCard, type MarkCardProps } from '../card/MarkCard';
import { ForecastNotice } from '../list/ForecastNotice';
import { ClusteredMap } from './ClusteredMap';

export type LibraryMapProps = Pick<MarkCardProps, 'isVisible' | 'onPress' | 'onOpenMenu'>;

/** Every mark on the map. Tapping a pin shows that mark's card. */
export function LibraryMap(cardProps: LibraryMapProps) {
  const { SatelliteMap } = useServices();
  const marks = useSavedMarks();
  const [size, handleLayout] = useLayoutSize();
  const [pickedMarks, setPickedMarks] = useState<Mark[]>([]);
  const [notice, setNotice] = useState<string | null>(null);
  const hasSeveralPicked = pickedMarks.length > 1;
  const shownMark = useSavedMark(hasSeveralPicked ? null : (pickedMarks[0]?.id ?? null));
  return (
    <View className='flex-1' onLayout={handleLayout}>
      {SatelliteMap && size && (
        <ClusteredMap
          SatelliteMap={SatelliteMap}
          marks={marks}
          width={size.width}
          onPick={setPickedMarks}
        />
      )}
      {shownMark && (
        // The gap below leaves the map provider's logo and legal link in view.
        <View className='absolute bottom-9 max-h-[80%] w-11/12 max-w-md self-center'>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName='gap-2'>
            <ForecastNotice notice={notice} className='rounded-xl bg-card py-2' />
            <MarkCard mark={shownMark} onNotice={setNotice} {...cardProps} />
          </ScrollView>
        </View>
      )}
      {hasSeveralPicked && (
        <Sheet
          title={`${formatCount(pickedMarks.length, 'mark')} here`}
          onClose={() => setPickedMarks([])}
          hasOwnScroll
        >
          <FlatList
            data={pickedMarks}
            renderItem={({ item }) => (
              <ListRow title={item.name} onPress={() => setPickedMarks([item])} />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}
