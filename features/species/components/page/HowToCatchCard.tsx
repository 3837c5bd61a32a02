import { View } from 'react-native';
import { Badge, Card, Heading, Text } from '~/components/ui';
import { useSetting } from '~/features/settings';
import type { Species } from '../../model/species';
import { annotateMeasures } from '../../util/measures';

interface TagGroupProps {
  title: string;
  tags: readonly string[];
}

function TagGroup({ title, tags }: TagGroupProps) {
  if (tags.length === 0) return null;
  return (
    <View className='gap-1.5'>
      <Text role='heading' aria-level={3} variant='caption'>
        {title}
      </Text>
      <View className='flex-row flex-wrap gap-2'>
        {tags.map(tag => (
          <Badge key={tag} label={tag} className='max-w-full rounded-full px-3 py-1.5' />
        ))}
      </View>
    </View>
  );
}

function describeAccess({ shore, boat }: Species): string {
  if (shore && boat) return 'Shore and boat';
  return shore ? 'From the shore' : 'From a boat';
}

export function HowToCatchCard({ species }: { species: Species }) {
  const units = useSetting('units');
  return (
    <Card className='gap-3'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <Heading>How to catch it</Heading>
        <Text variant='detail'>{describeAccess(species)}</Text>
      </View>
      <Text>{annotateMeasures(species.gear, units)}</Text>
      <TagGroup title='Methods' tags={species.methods} />
      <TagGroup title='Baits' tags={species.baits} />
    </Card>
  );
}
