import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import { Banner } from '~/components/ui';
import type { ForecastReply } from '~/contract';
import { describeForecastAge, isForecastStale, WAVE_OUTAGE_MESSAGE } from '~/features/forecast';
import { useNow } from '~/hooks/useNow';

/** The notices and wave outages of the forecasts on screen, and the oldest's age once it is stale. */
export function ForecastCaveats({ forecasts }: { forecasts: readonly ForecastReply[] }) {
  const now = useNow();
  const notices = new Set(forecasts.flatMap(forecast => forecast.notice ?? []));
  const [oldestForecast] = [...forecasts].sort(
    (a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt),
  );
  return (
    <>
      {[...notices].map(notice => (
        <Banner key={notice} icon={Info} message={notice} />
      ))}
      {forecasts.some(forecast => forecast.hasWaveOutage) && (
        <Banner icon={CloudOff} tone='warning' message={WAVE_OUTAGE_MESSAGE} />
      )}
      {oldestForecast && isForecastStale(oldestForecast, now) && (
        <Banner
          icon={History}
          tone='warning'
          message={`Forecast ${describeForecastAge(oldestForecast, now)}`}
        />
      )}
    </>
  );
}
