import { describeTurn, type TideTurn } from '~/features/conditions';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_MS } from '~/lib/time';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { createPillShapes, type Pill } from '../pills';

const DOT_RADIUS = 3;
const LABEL_RISE = 18;

/** Turns that are closer than this share one label. */
const MIN_LABEL_SPACING_MS = 2 * HOUR_MS;
/** The same for the peaks of a double tide, whose labels would be level and collide. */
const MIN_PEAK_LABEL_SPACING_MS = 4 * HOUR_MS;

function sharesLabel(previous: TideTurn, turn: TideTurn): boolean {
  const minSpacingMs =
    turn.type === previous.type ? MIN_PEAK_LABEL_SPACING_MS : MIN_LABEL_SPACING_MS;
  return turn.time - previous.time < minSpacingMs;
}

/** "HW 11:05 · 4.1", or "13:19 · 4.1" for the second peak of a double tide. */
function getLabelText(
  { conditions: { zone }, formatter }: LayerContext,
  turn: TideTurn,
  previous?: TideTurn,
): string {
  const name =
    turn.type === previous?.type
      ? formatter.formatTime(turn.time, zone)
      : describeTurn(turn, zone, formatter);
  return `${name} · ${formatter.height.formatNumber(turn.heightM)}`;
}

/** A dot and a label at each high and low water. */
export function buildTurnLayer(context: LayerContext): Shape[] {
  const { conditions, width, getX, getTideY } = context;
  if (!getTideY) return [];

  const turns = conditions.days.flatMap(day => day.turns);
  const dots: Shape[] = [];
  const labels: Pill[] = [];
  turns.forEach((turn, index) => {
    const x = getX(turn.time);
    const y = getTideY(turn.heightM);
    dots.push({ kind: 'circle', x, y, radius: DOT_RADIUS, fill: SEASCAPE_COLORS.pillText });

    const previous = turns[index - 1];
    const lastLabel = labels.at(-1);
    if (previous && lastLabel && sharesLabel(previous, turn)) {
      lastLabel.x = (lastLabel.x + x) / 2;
      lastLabel.y = Math.min(lastLabel.y, y - LABEL_RISE);
      lastLabel.text += `, ${getLabelText(context, turn, previous)}`;
    } else {
      labels.push({ x, y: y - LABEL_RISE, text: getLabelText(context, turn) });
    }
  });

  return [...dots, ...createPillShapes(labels, width)];
}
