import { useMemo } from 'react';
import { meetsWish } from '~/features/conditions';
import type { Mark } from '~/features/mark';
import { usePrimeTime } from '~/features/species';
import type { Highlight } from '~/features/timeline';
import { getLocalDay, type TimeZone } from '~/lib/timeZone';

/** The hours of a planned session, and the prime time of the species that the angler picked. */
export function useHighlights(
  mark: Mark,
  zone: TimeZone | undefined,
  matchingHourStarts?: number[],
): Highlight[] {
  const primeTime = usePrimeTime(mark);
  return useMemo(() => {
    const highlights: Highlight[] = [];
    if (matchingHourStarts) {
      highlights.push({
        label: 'Match',
        glyph: '✓',
        includesHour: hour => matchingHourStarts.includes(hour.start),
      });
    }
    if (primeTime && zone) {
      highlights.push({
        label: primeTime.label,
        glyph: '★',
        includesHour: hour => {
          const wish = primeTime.getWish(getLocalDay(zone, hour.start));
          return wish !== null && meetsWish(hour, wish);
        },
      });
    }
    return highlights;
  }, [matchingHourStarts, primeTime, zone]);
}
