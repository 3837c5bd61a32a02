import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Heading, Text } from '~/components/ui';
import { formatCount } from '~/lib/text';
import type { SpeciesItem, SpeciesSection } from '../model/guideList';
import { SpeciesRow } from './SpeciesRow';

interface SpeciesListProps {
  sections: SpeciesSection[];
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  selectedId: string | null;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
  contentClassName?: string;
  onSelect: (speciesId: string) => void;
}

function SectionHeading({ section }: { section: SpeciesSection }) {
  return (
    <View className='flex-row flex-wrap items-baseline justify-between gap-x-3 py-2'>
      <Heading>{section.title}</Heading>
      <Text variant='detail'>{formatCount(section.data.length, 'species', 'species')}</Text>
    </View>
  );
}

export function SpeciesList({
  sections,
  scrollResetKey,
  selectedId,
  header,
  footer,
  emptyState,
  contentClassName,
  onSelect,
}: SpeciesListProps) {
  const rows = useMemo(() => sections.flatMap(section => [section, ...section.data]), [sections]);
  const listRef = useRef<FlatList<SpeciesSection | SpeciesItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      windowSize={5}
      ref={listRef}
      data={rows}
      keyExtractor={row => ('title' in row ? row.title : row.species.id)}
      keyboardShouldPersistTaps='handled'
      contentContainerClassName={contentClassName}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row }) =>
        'title' in row ? (
          <SectionHeading section={row} />
        ) : (
          <SpeciesRow {...row} isSelected={row.species.id === selectedId} onPress={onSelect} />
        )
      }
    />
  );
}
