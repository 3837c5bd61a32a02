import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { createPillShapes } from '../pills';

const DOT_RADIUS = 3;
const LABEL_RISE = 18;

/** A dot and a label at each high and low water. */
export function buildTurnLayer({
  conditions,
  formatter,
  width,
  getX,
  getTideY,
}: LayerContext): Shape[] {
  if (!getTideY) return [];
  const turns = conditions.days
    .flatMap(day => day.turns)
    .map(({ type, time, heightM }) => ({
      x: getX(time),
      y: getTideY(heightM),
      text: `${type} ${formatter.formatTime(time, conditions.zone)} · ${formatter.height.formatNumber(heightM)}`,
    }));
  return [
    ...turns.map(({ x, y }): Shape => ({
      kind: 'circle',
      x,
      y,
      radius: DOT_RADIUS,
      fill: SEASCAPE_COLORS.pillText,
    })),
    ...createPillShapes(
      turns.map(turn => ({ ...turn, y: turn.y - LABEL_RISE })),
      width,
    ),
  ];
}
