import { useDeferredValue, useMemo } from 'react';
import { useSiteComparison } from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { useNow } from '~/hooks/useNow';
import { usePlannerPrefs } from '../store/prefsStore';
import { buildComparison, type ComparisonOptions } from '../util/compareMarks';
import { toWish } from '../util/toWish';

/** The compared day, and the next for a window that runs past midnight. */
const DAY_COUNT = 2;

/** `marks` should keep its identity between renders. */
export function useMarkComparisons(
  marks: readonly Mark[],
  { origin, day, fishingWindow }: Omit<ComparisonOptions, 'wish' | 'now'>,
) {
  const prefs = usePlannerPrefs();
  const now = useNow();
  const forecasts = useSiteComparison(marks, { firstDay: day, dayCount: DAY_COUNT });

  const comparisons = useMemo(() => {
    const options = { origin, day, fishingWindow, wish: toWish(prefs), now };
    return marks.flatMap((mark, index) => {
      const forecast = forecasts[index];
      return forecast ? buildComparison(mark, forecast, options) : [];
    });
  }, [marks, forecasts, origin, day, fishingWindow, prefs, now]);

  // Each mark's four replies arrive one by one, and deferring merges their renders.
  return { comparisons: useDeferredValue(comparisons), forecasts };
}
