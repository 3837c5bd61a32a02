import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_SEARCH_LENGTH } from '~/contract';
import { useDebouncedValue } from '~/hooks/useDebouncedValue';
import { useServices } from '~/hooks/useServices';

const DEBOUNCE_MS = 250;

export function usePlaceSearch(placeName: string) {
  const { backend } = useServices();
  const query = useDebouncedValue(placeName.slice(0, MAX_SEARCH_LENGTH), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['places', query],
    queryFn: () => backend.searchPlaces({ q: query }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
