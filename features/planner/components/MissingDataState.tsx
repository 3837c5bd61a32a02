import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { View } from 'react-native';
import { Button, EmptyState, showSaveError, Skeleton } from '~/components/ui';
import type { Station } from '~/contract';
import { describeStation } from '~/features/forecast';
import { editMark } from '~/features/mark';
import { useFormatter } from '~/features/settings';
import { useIsOnline } from '~/hooks/useIsOnline';
import { applyPrefs } from '../api/applyPrefs';
import type { MarkPlan } from '../hooks/useMarkPlan';
import { describeMissingData } from '../util/describeMissingData';
import { relaxCriteria } from '../util/listRelaxations';

function NoTideStationState({ markId, station }: { markId: string; station: Station }) {
  const nearestStation = describeStation(station, useFormatter());
  return (
    <EmptyState
      icon={Waves}
      title='No tide station near this mark'
      message={`The nearest is ${nearestStation} away. Its tides may differ.`}
    >
      <Button
        label='Plan by light alone'
        onPress={() => applyPrefs(relaxCriteria(['tideMode', 'tideSize']))}
      />
      <Button
        variant='outline'
        label='Show its tides anyway'
        onPress={() => void editMark(markId, { tideStationId: station.id }).catch(showSaveError)}
      />
    </EmptyState>
  );
}

function RequestFailedState({ plan }: { plan: MarkPlan }) {
  const isOnline = useIsOnline();
  const retry = useMutation({ mutationFn: plan.forecast.retry });
  const missingData = describeMissingData(plan, plan.prefs);
  return (
    <EmptyState
      icon={CloudOff}
      title={isOnline ? `Couldn’t fetch the ${missingData}` : `No ${missingData} saved offline`}
      message='The planner needs a signal once for this mark and these dates. After that it works offline.'
    >
      <Button label='Retry' isBusy={retry.isPending} onPress={() => retry.mutate()} />
    </EmptyState>
  );
}

/** Stands in for the results when no day of the plan has the data that it needs. */
export function MissingDataState({ plan }: { plan: MarkPlan }) {
  const { dataStatus, forecast, mark } = plan;
  if (dataStatus === 'requestFailed') return <RequestFailedState plan={plan} />;
  if (dataStatus === 'noTideStation' && forecast.replies.tides) {
    return <NoTideStationState markId={mark.id} station={forecast.replies.tides.station} />;
  }
  return (
    <View accessible role='progressbar' aria-label='Loading tides and light' className='gap-3'>
      <Skeleton className='h-80 rounded-2xl' />
      <Skeleton className='h-16 rounded-2xl' />
      <Skeleton className='h-16 rounded-2xl' />
    </View>
  );
}
