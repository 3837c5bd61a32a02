import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useDeferredValue, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Card, EmptyState, Heading, SearchBox, Stat } from '~/components/ui';
import { MAX_SEARCH_LENGTH } from '~/contract';
import { listAreas } from '../api/areas';
import { countCountries, groupByRegion, searchAreas } from '../util/groupAreas';
import { CountryCard, type CountryCardProps } from './CountryCard';

export interface CoverageListProps extends Omit<CountryCardProps, 'country'> {
  speciesCount: number;
}

export function CoverageList({ speciesCount, ...cardProps }: CoverageListProps) {
  const areas = listAreas();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const regions = groupByRegion(searchAreas(areas, deferredQuery));
  const rows = regions.flatMap(({ region, countries }) => [region, ...countries]);

  const totals = (
    <Card className='flex-row flex-wrap justify-between gap-x-4 gap-y-2'>
      <Stat label='Species' value={String(speciesCount)} />
      <Stat label='Countries and territories' value={String(countCountries(areas))} />
      <Stat label='Areas' value={String(areas.length)} />
    </Card>
  );

  return (
    <View className='w-full max-w-2xl flex-1 self-center'>
      <View className='px-4 pb-3 pt-1'>
        <SearchBox
          label='Search countries and areas'
          maxLength={MAX_SEARCH_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={rows}
        keyExtractor={row =>
          typeof row === 'string' ? row : row.areas.map(area => area.code).join()
        }
        windowSize={5}
        keyboardShouldPersistTaps='handled'
        contentContainerClassName='px-4 pb-6'
        ListHeaderComponent={deferredQuery === '' ? totals : null}
        ListEmptyComponent={
          <EmptyState
            icon={MapPinOff}
            title='No area by that name'
            message='Try the name of the country. Tides, weather and light work on every coast, covered or not.'
          />
        }
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <Heading className='pb-2 pt-4'>{row}</Heading>
          ) : (
            <CountryCard country={row} {...cardProps} />
          )
        }
      />
    </View>
  );
}
