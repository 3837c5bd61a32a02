import { useMemo } from 'react';
import type { Mark } from '~/features/mark';
import type { Highlight } from '~/features/timeline';
import type { EpochDay } from '~/lib/time';

/** The hours of a planned session, and the prime time of the species that the angler picked. */
export function useHighlights(
  mark: Mark,
  day: EpochDay | null,
  matchingHourStarts?: number[],
): Highlight[] {
  return useMemo(() => {
    const highlights: Highlight[] = [];
    if (matchingHourStarts) {
      highlights.push({
        label: 'Match',
        glyph: '✓',
        includesHour: hour => matchingHourStarts.includes(hour.start),
      });
    }
    return highlights;
  }, [matchingHourStarts]);
}
