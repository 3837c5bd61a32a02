import { containsTime, HOUR_MS } from '~/lib/time';
import type { MarkHour } from '../model/markDay';
import type { TideWish, Wish } from '../model/wish';

function meetsTideWish(hour: MarkHour, wish: TideWish): boolean {
  const { tide } = hour;
  if (!tide) return false;
  if (wish.kind === 'state') {
    return wish.state === 'slack' ? tide.isSlack === true : tide.direction === wish.state;
  }

  const middle = (hour.start + hour.end) / 2;
  return tide.nearbyTurns.some(turn => {
    if (turn.type !== wish.turnType) return false;
    const hoursAfterTurn = (middle - turn.time) / HOUR_MS;
    const isInSpan = hoursAfterTurn >= -wish.hoursBefore && hoursAfterTurn <= wish.hoursAfter;
    return isInSpan || containsTime(hour, turn.time);
  });
}

/** The one rule behind the planner's fills and a species' prime time. Missing data never matches. */
export function meetsWish(hour: MarkHour, { tide, lights, tideSize }: Wish): boolean {
  if (tideSize && hour.tide?.size !== tideSize) return false;
  if (lights && !lights.some(light => hour.light?.[light])) return false;
  return !tide || meetsTideWish(hour, tide);
}
