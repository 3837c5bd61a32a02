import { z } from 'zod';
import type { EpochDay } from '~/lib/time';

/** A run of dates that includes both ends. */
export interface DaySpan {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

export const storedTripSchema = z.object({ firstDay: z.int(), lastDay: z.int() });

/** The editor's rules, which change with the date, and so do not apply to a saved trip. */
export function createTripDraftSchema(limits: DaySpan) {
  const daySchema = z
    .int()
    .min(limits.firstDay, 'Pick today or a later day.')
    .max(limits.lastDay, 'Pick a day within the next twelve months.');
  return z
    .object({ firstDay: daySchema, lastDay: daySchema })
    .refine(trip => trip.lastDay >= trip.firstDay, {
      path: ['lastDay'],
      error: 'The last day can’t be before the first.',
    });
}
