import { z } from 'zod';
import { ENDPOINT_NAMES, type Endpoint, type Replies } from './endpoint';

export const cacheEntrySchema = z.object({
  endpoint: z.enum(ENDPOINT_NAMES),
  /** The endpoint, position and station that the reply belongs to. */
  source: z.string(),
  firstDay: z.int(),
  dayCount: z.int(),
  /** The local midnight that starts `firstDay`, in epoch milliseconds. */
  start: z.number(),
  fetchedAt: z.number(),
  charCount: z.int(),
});

/** Describes one cached reply. */
export type CacheEntry = z.infer<typeof cacheEntrySchema>;

export interface CachedReply<Name extends Endpoint> {
  entry: CacheEntry;
  reply: Replies[Name];
}
