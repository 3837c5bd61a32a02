import { useEffect, useMemo, useState } from 'react';
import { useSiteForecast } from '~/features/forecast';
import type { Mark } from '../model/mark';
import type { MarkSummary } from '../model/markSummary';

export interface MarkSummaryOptions {
  mark: Mark;
  /** While false, nothing is fetched. */
  isVisible: boolean;
  /** Receives the forecast's notice, so that a list can show it once for all its rows. */
  onNotice: (notice: string | null) => void;
}

/** Out of view it keeps its last value, so that a row neither flickers nor changes height. */
export function useMarkSummary({ mark, isVisible, onNotice }: MarkSummaryOptions): MarkSummary {
  const { conditions, replies, failedEndpoints } = useSiteForecast(mark, {
    dayCount: isVisible ? 1 : 0,
  });
  const station = replies.tides?.station;
  const { forecast } = replies;
  const hasTidesFailed = failedEndpoints.includes('tides');
  const summary = useMemo(
    () => ({ conditions, station, forecast, hasTidesFailed }),
    [conditions, station, forecast, hasTidesFailed],
  );

  const [last, setLast] = useState({ mark, summary });
  const hasTidesResult = station !== undefined || hasTidesFailed;
  if (hasTidesResult && last.summary !== summary) setLast({ mark, summary });

  useEffect(() => {
    if (forecast) onNotice(forecast.notice ?? null);
  }, [forecast, onNotice]);

  return hasTidesResult || last.mark !== mark ? summary : last.summary;
}
