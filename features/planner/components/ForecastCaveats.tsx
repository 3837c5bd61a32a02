import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '~/components/ui';
import type { ForecastReply } from '~/contract';
import { FORECAST_MAX_AGE_MS } from '~/features/forecast';
import { useNow } from '~/hooks/useNow';
import { formatAge } from '~/lib/format';

/** Each distinct notice of the forecasts on screen, and the age of the oldest once it is stale. */
export function ForecastCaveats({ forecasts }: { forecasts: readonly ForecastReply[] }) {
  const now = useNow();
  const notices = new Set(forecasts.flatMap(forecast => forecast.notice ?? []));
  const oldestFetchTime = Math.min(...forecasts.map(forecast => Date.parse(forecast.fetchedAt)));
  return (
    <>
      {[...notices].map(notice => (
        <Banner key={notice} icon={Info} message={notice} />
      ))}
      {now - oldestFetchTime >= FORECAST_MAX_AGE_MS && (
        <Banner
          icon={History}
          tone='warning'
          message={`Forecast updated ${formatAge(oldestFetchTime, now)}`}
        />
      )}
    </>
  );
}
