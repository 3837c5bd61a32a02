import { MINUTE_MS, type Interval } from '~/lib/time';
import type { TideTurn } from '../model/tide';

const SLACK_RADIUS_MS = 30 * MINUTE_MS;

/** Slack by the tide table: half an hour either side of high and low water. */
export function listTurnSlacks(turns: readonly TideTurn[]): Interval[] {
  return turns.map(({ time }) => ({ start: time - SLACK_RADIUS_MS, end: time + SLACK_RADIUS_MS }));
}

/** Slack by a flow station: an instant, so that only the hour that holds it overlaps it. */
export function listFlowSlacks(slackTimes: readonly number[]): Interval[] {
  return slackTimes.map(time => ({ start: time, end: time + 1 }));
}
