import { useStore } from 'zustand';
import type { SiteConditions } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import type { CompassPoint } from '~/lib/geo';
import type { ReadingStore } from '../store/readingStore';
import { describeHour, type HourDescription } from '../util/describeHour';
import type { HourContext } from '../util/describeHourStats';
import { findNearestHour } from '../util/findHour';

export interface Reading extends HourContext {
  description: HourDescription;
}

/** The hour under the reading line. The caller re-renders once for each hour crossed. */
export function useReading(
  store: ReadingStore,
  conditions: SiteConditions,
  facing?: CompassPoint,
): Reading {
  const formatter = useFormatter();
  const time = useStore(store, state => state.time);
  const context = { conditions, formatter, facing, ...findNearestHour(conditions.days, time) };
  return { ...context, description: describeHour(context) };
}
