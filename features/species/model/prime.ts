import { z } from 'zod';
import { LIGHTS } from '~/features/conditions';

/** The tide and light that a species is known to feed on. An absent member is unknown. */
export const primeSchema = z.strictObject({
  tide: z.enum(['flood', 'ebb', 'slack', 'high', 'low']).optional(),
  light: z.array(z.enum(LIGHTS)).min(1).optional(),
});

export type Prime = z.infer<typeof primeSchema>;
export type PrimeTide = NonNullable<Prime['tide']>;
