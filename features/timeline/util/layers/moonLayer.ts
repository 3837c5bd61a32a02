import { getLitMoonPath } from '~/features/conditions';
import { interpolateLinear } from '~/lib/math';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { DAY_MS, HOUR_MS, overlapsInterval, type Interval } from '~/lib/time';
import { getLocalDay } from '~/lib/timeZone';
import type { LayerContext } from '../../model/scene';
import type { Point, Shape, Stroke } from '../../model/shape';
import { listMoonPasses } from '../listMoonPasses';

const MOON_RADIUS = 11;
const HALO_RADIUS = 19;
const ARC_STROKE: Stroke = { color: SEASCAPE_COLORS.moonArc, width: 1, dash: [2, 5] };

/** The top of the arc, as a share of the sky's height: just under the cloud. */
const APEX_SHARE = 0.25;

/** Near the poles the moon stays up for days. Its arc levels off after this long. */
const MAX_CLIMB_MS = 9 * HOUR_MS;

function getArcPoint({ layout: { sky }, getX }: LayerContext, pass: Interval, time: number): Point {
  const climbMs = Math.min((pass.end - pass.start) / 2, MAX_CLIMB_MS);
  const progress = Math.min(1, Math.min(time - pass.start, pass.end - time) / climbMs);
  const share = interpolateLinear(1, APEX_SHARE, Math.sin((progress * Math.PI) / 2));
  return { x: getX(time), y: sky.top + sky.height * share };
}

function createArc(context: LayerContext, pass: Interval): Shape {
  const segmentCount = 1 + Math.ceil((pass.end - pass.start) / HOUR_MS);
  const points = Array.from({ length: segmentCount + 1 }, (_, index) =>
    getArcPoint(context, pass, interpolateLinear(pass.start, pass.end, index / segmentCount)),
  );
  const x = context.getX(pass.start);
  return { kind: 'curve', x, width: context.getX(pass.end) - x, points, stroke: ARC_STROKE };
}

function createMoon(context: LayerContext, pass: Interval, time: number): Shape[] {
  const { skyDays, zone } = context.conditions;
  const day = getLocalDay(zone, time);
  const phase = skyDays.find(sky => sky.day === day)?.moonPhase;
  if (phase === undefined) return [];
  const center = getArcPoint(context, pass, time);
  const litPath = getLitMoonPath(phase, context.latitude, MOON_RADIUS);
  return [
    { kind: 'circle', ...center, radius: HALO_RADIUS, fill: SEASCAPE_COLORS.moonHalo },
    { kind: 'circle', ...center, radius: MOON_RADIUS, fill: SEASCAPE_COLORS.moonShadow },
    { kind: 'symbol', ...center, path: litPath, fill: SEASCAPE_COLORS.moon },
  ];
}

/** A moon at the middle of the pass, or one a day if the pass lasts for days. */
function listMoonTimes({ start, end }: Interval): number[] {
  const moonCount = Math.max(1, Math.round((end - start) / DAY_MS));
  return Array.from({ length: moonCount }, (_, index) =>
    interpolateLinear(start, end, (index + 0.5) / moonCount),
  );
}

/** The moon in its phase, on an arc from rise to set. */
export function buildMoonLayer(context: LayerContext): Shape[] {
  if (!context.showsMoon) return [];
  return listMoonPasses(context.conditions.skyDays, context.conditions.zone)
    .filter(pass => overlapsInterval(pass, context.interval) && pass.end > pass.start)
    .flatMap(pass => [
      createArc(context, pass),
      ...listMoonTimes(pass).flatMap(time => createMoon(context, pass, time)),
    ]);
}
