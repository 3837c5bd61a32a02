import { useMemo, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui';
import { getEnclosingRegion } from '~/features/place';
import { formatCount } from '~/lib/text';
import type { MapPin, SatelliteMapProps } from '~/services/map';
import type { Mark } from '../../model/mark';
import { createClusterIndex, type MarkCluster } from '../../util/clusterMarks';

export interface ClusteredMapProps {
  SatelliteMap: ComponentType<SatelliteMapProps>;
  marks: readonly Mark[];
  width: number;
  /** Receives the marks under a tap: none, one, or several that share a position. */
  onPick: (marks: Mark[]) => void;
}

function ClusterBubble({ markCount }: { markCount: number }) {
  return (
    <View className='min-h-11 min-w-11 items-center justify-center rounded-full border-2 border-card bg-primary px-2'>
      <Text variant='label' numberOfLines={1} className='text-primary-foreground'>
        {markCount}
      </Text>
    </View>
  );
}

export function ClusteredMap({ SatelliteMap, marks, width, onPick }: ClusteredMapProps) {
  const index = useMemo(() => createClusterIndex(marks), [marks]);
  const [targetRegion, setTargetRegion] = useState(() => getEnclosingRegion(marks));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const { singleMarks, clusters } = index.queryRegion(visibleRegion, width);

  function openCluster(cluster: MarkCluster) {
    const region = index.getExpansionRegion(cluster, width);
    if (region) setTargetRegion(region);
    onPick(region ? [] : index.listClusterMarks(cluster));
  }

  const pins: MapPin[] = [
    ...singleMarks.map(mark => ({
      id: mark.id,
      position: mark,
      label: mark.name,
      onPress: () => onPick([mark]),
    })),
    ...clusters.map(cluster => ({
      id: `cluster-${cluster.zoom}-${cluster.id}`,
      position: cluster.position,
      label: formatCount(cluster.markCount, 'mark'),
      content: <ClusterBubble markCount={cluster.markCount} />,
      onPress: () => openCluster(cluster),
    })),
  ];

  return (
    <SatelliteMap
      region={targetRegion}
      pins={pins}
      onPressMap={() => onPick([])}
      onRegionChange={setVisibleRegion}
    />
  );
}
