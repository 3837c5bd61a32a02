import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '~/components/ui';
import type { SiteForecast } from '~/features/forecast';
import { formatCount } from '~/lib/text';
import { ForecastCaveats } from './ForecastCaveats';

export interface ComparisonNoticesProps {
  forecasts: readonly Pick<SiteForecast, 'replies' | 'failedEndpoints' | 'retry'>[];
}

export function ComparisonNotices({ forecasts }: ComparisonNoticesProps) {
  const failedForecasts = forecasts.filter(forecast => forecast.failedEndpoints.length > 0);

  function retryFailedForecasts() {
    for (const forecast of failedForecasts) void forecast.retry();
  }

  return (
    <>
      <ForecastCaveats forecasts={forecasts.flatMap(({ replies }) => replies.forecast ?? [])} />
      {failedForecasts.length > 0 && (
        <Banner
          icon={CloudOff}
          tone='warning'
          message={`Couldn’t update ${formatCount(failedForecasts.length, 'mark')}. Showing what’s saved.`}
          action={{ label: 'Retry', onPress: retryFailedForecasts }}
        />
      )}
    </>
  );
}
