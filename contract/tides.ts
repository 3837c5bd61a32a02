import { z } from 'zod';
import { creditSchema, instantSchema, stationSchema, zoneSchema } from './common';

export const tideEventSchema = z.object({
  stationId: z.string(),
  time: instantSchema,
  type: z.enum(['HW', 'LW']),
  heightM: z.number(),
});

const tideStationSchema = stationSchema.extend({
  /** Abbreviation of the chart datum that heights are measured from, such as `LAT`. */
  datum: z.string(),
  /** Yearly mean of highest minus lowest water in the 25 hours centred on local noon. */
  meanRangeM: z.number().nonnegative(),
});

export const tidesReplySchema = z.compile(
  z.object({
    zone: zoneSchema,
    credits: z.array(creditSchema),
    station: tideStationSchema,
    /** The nearest few distinct stations, nearest first, whichever station was requested. */
    nearby: z.array(stationSchema),
    events: z.array(tideEventSchema),
    /** The lesser peaks of double high and low waters, which `events` omits. */
    secondaryPeaks: z.array(tideEventSchema).optional(),
    /** From the local midnight one day before the span to the one a day after it, inclusive. */
    curve: z.object({
      start: instantSchema,
      stepMinutes: z.int().positive(),
      heightsM: z.array(z.number()).min(2),
    }),
  }),
);

export type TideEvent = z.infer<typeof tideEventSchema>;
export type TideStation = z.infer<typeof tideStationSchema>;
export type TidesReply = z.infer<typeof tidesReplySchema>;
