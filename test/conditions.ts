import { buildSiteConditions, type Replies, type SiteConditions } from '~/features/forecast';
import { createFormatter } from '~/lib/format';
import { PIER } from './marks';
import { createTestReplies, type TestReplyOptions } from './replies';

export const METRIC_FORMATTER = createFormatter({
  units: 'metric',
  windUnit: 'kn',
  uses24HourClock: true,
});

/** The conditions at Pier for an angler of standard comfort. */
export function createTestConditions(
  options: TestReplyOptions,
  replies: Partial<Replies> = createTestReplies(options),
): SiteConditions {
  const conditions = buildSiteConditions(PIER, replies, options, 'standard');
  if (!conditions) throw new RangeError('replies must hold at least one reply');
  return conditions;
}
