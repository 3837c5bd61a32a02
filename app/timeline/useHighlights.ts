import { useMemo } from 'react';
import { meetsWish } from '~/features/conditions';
import type { Mark } from '~/features/mark';
import { usePrimeTime } from '~/features/species';
import type { Highlight } from '~/features/timeline';
import type { EpochDay } from '~/lib/time';

/** The hours of a planned session, and the prime time of the species that the angler picked. */
export function useHighlights(
  mark: Mark,
  day: EpochDay | null,
  matchingHourStarts?: number[],
): Highlight[] {
  const primeTime = usePrimeTime(mark, day);
  return useMemo(() => {
    const highlights: Highlight[] = [];
    if (matchingHourStarts) {
      highlights.push({
        label: 'Match',
        glyph: '✓',
        includesHour: hour => matchingHourStarts.includes(hour.start),
      });
    }
    if (primeTime) {
      highlights.push({
        label: primeTime.label,
        glyph: '★',
        includesHour: hour => meetsWish(hour, primeTime.wish),
      });
    }
    return highlights;
  }, [matchingHourStarts, primeTime]);
}
