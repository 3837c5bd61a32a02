import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { Button, EmptyState, ScreenScroll, Skeleton } from '~/components/ui';
import type { SiteForecast } from '~/features/forecast';

/** Stands in for the timeline until the first reply: loading, or offline with nothing saved. */
export function TimelinePlaceholder({ forecast }: { forecast: SiteForecast }) {
  const retry = useMutation({ mutationFn: forecast.retry });
  if (forecast.isLoading) {
    return (
      <View
        accessible
        role='progressbar'
        aria-label='Loading the timeline'
        className='flex-1 gap-2 px-3 pb-3'
      >
        <Skeleton className='h-16' />
        <Skeleton className='h-32' />
        <Skeleton className='flex-1' />
        <Skeleton className='h-11 w-44 rounded-full' />
      </View>
    );
  }
  return (
    <ScreenScroll>
      <EmptyState
        icon={CloudOff}
        title='No forecast available offline'
        message='Open this mark once with a signal, and its forecast and six months of tides stay on your phone.'
      >
        <Button label='Retry' isBusy={retry.isPending} onPress={() => retry.mutate()} />
      </EmptyState>
    </ScreenScroll>
  );
}
