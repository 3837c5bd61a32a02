import type { Formatter, QuantityFormat } from '~/lib/format';
import { roundTo } from '~/lib/math';
import { KNOTS_PER_METRE_PER_SECOND } from '~/lib/units';
import { COMFORT_LIMITS, type Comfort } from '../model/comfort';
import { COMFORT_LABELS, WIND_AGAINST_TIDE_LABELS } from '../model/labels';
import type { MarkHour } from '../model/markDay';

/** At the precision of the rating, without trailing zeros, so the deciding decimal is visible. */
function formatExact(quantity: QuantityFormat, value: number, maxDecimals: number): string {
  return `${roundTo(quantity.convert(value), maxDecimals)} ${quantity.symbol}`;
}

export function formatRatedWind(windKn: number, { wind }: Formatter): string {
  // 0.1 kn is 0.05 m/s, which one decimal would hide.
  return formatExact(wind, windKn / KNOTS_PER_METRE_PER_SECOND, wind.symbol === 'm/s' ? 2 : 1);
}

export function formatRatedSwell(swellM: number, { height }: Formatter): string {
  return formatExact(height, swellM, 2);
}

function describeWind({ windKn, gustKn, ratedWindKn }: Comfort, formatter: Formatter): string {
  const ratedWind = formatRatedWind(ratedWindKn, formatter);
  if (ratedWindKn === windKn) return `wind of ${ratedWind}`;
  return `gusts of ${formatRatedWind(gustKn, formatter)} count as ${ratedWind}`;
}

/** "Mixed: gusts of 17 kn count as 13.6 kn, over your 12 kn limit." */
export function explainComfort(comfort: Comfort, formatter: Formatter): string {
  const { rating, level, ratedWindKn, swellM } = comfort;
  const isSettled = rating === 'settled';
  const limit = COMFORT_LIMITS[level][rating === 'rough' ? 'mixed' : 'settled'];
  const relation = isSettled ? 'within' : 'over';
  const reasons: string[] = [];

  if (isSettled || ratedWindKn > limit.windKn) {
    const windLimit = formatRatedWind(limit.windKn, formatter);
    reasons.push(`${describeWind(comfort, formatter)}, ${relation} your ${windLimit} limit`);
  }
  if (swellM !== null && (isSettled || swellM > limit.swellM)) {
    const swell = formatRatedSwell(swellM, formatter);
    const swellLimit = formatRatedSwell(limit.swellM, formatter);
    reasons.push(`swell of ${swell}, ${relation} your ${swellLimit} limit`);
  }

  const sentence = `${COMFORT_LABELS[rating]}: ${reasons.join('; ')}.`;
  return swellM === null ? `${sentence} No swell forecast, so rated on wind alone.` : sentence;
}

/** "Steep: gusts of 18 kn against 3.0 kn of tide."; `null` if the hour has no box. */
export function explainWindAgainstTide(
  { comfort, flow, windAgainstTide }: MarkHour,
  formatter: Formatter,
): string | null {
  if (!comfort || !flow || !windAgainstTide) return null;
  const gusts = formatRatedWind(comfort.gustKn, formatter);
  const stream = formatter.flow.format(Math.abs(flow.speedKn));
  return `${WIND_AGAINST_TIDE_LABELS[windAgainstTide]}: gusts of ${gusts} against ${stream} of tide.`;
}
