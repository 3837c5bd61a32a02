import { z } from 'zod';
import { creditSchema, directionSchema, instantSchema, stationSchema, zoneSchema } from './common';

/** Directions are where the water flows to. A positive `speedKn` is flood. */
const flowSampleSchema = z.object({
  stationId: z.string(),
  time: instantSchema,
  speedKn: z.number(),
  floodDirDeg: directionSchema,
  ebbDirDeg: directionSchema,
});

export const flowEventSchema = z.object({
  time: instantSchema,
  type: z.enum(['slack', 'flood', 'ebb']),
  speedKn: z.number(),
});

export const flowReplySchema = z.compile(
  z.object({
    zone: zoneSchema,
    credits: z.array(creditSchema),
    /** `null`, with empty lists, when no station is within 30 km. */
    station: stationSchema.nullable(),
    nearby: z.array(stationSchema),
    /** One at the start of each local clock hour, for at most 16 days and a day either side. */
    samples: z.array(flowSampleSchema),
    events: z.array(flowEventSchema),
  }),
);

export type FlowEvent = z.infer<typeof flowEventSchema>;
export type FlowReply = z.infer<typeof flowReplySchema>;
