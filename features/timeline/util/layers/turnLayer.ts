import { describeTurn } from '~/features/conditions';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_WIDTH } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { createPillShapes, type Pill } from '../pills';

const DOT_RADIUS = 3;
const LABEL_RISE = 18;

/** Turns that are closer than this share one label. */
const MIN_LABEL_SPACING = 2 * HOUR_WIDTH;

function createLabels(turns: readonly Pill[]): Pill[] {
  const labels: Pill[] = [];
  for (const { x, y, text } of turns) {
    const lastLabel = labels.at(-1);
    if (lastLabel && x - lastLabel.x < MIN_LABEL_SPACING) lastLabel.text += `, ${text}`;
    else labels.push({ x, y: y - LABEL_RISE, text });
  }
  return labels;
}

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
    .map(turn => ({
      x: getX(turn.time),
      y: getTideY(turn.heightM),
      text: `${describeTurn(turn, conditions.zone, formatter)} · ${formatter.height.formatNumber(turn.heightM)}`,
    }));
  const dots = turns.map(({ x, y }): Shape => ({
    kind: 'circle',
    x,
    y,
    radius: DOT_RADIUS,
    fill: SEASCAPE_COLORS.pillText,
  }));

  return [...dots, ...createPillShapes(createLabels(turns), width)];
}
