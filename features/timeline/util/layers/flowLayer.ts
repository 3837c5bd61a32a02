import { interpolateLinear } from '~/lib/math';
import { findFirstIndex } from '~/lib/sortedArray';
import type { Row } from '../../model/layout';
import type { HourColumn, LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { ARROW_PATH, createHourLabels } from '../hourCells';
import { buildWindAgainstTideLayer } from './windAgainstTideLayer';

/** The arrow grows with the stream up to this speed. */
const FULL_ARROW_KN = 2.5;

function createSymbol(
  context: LayerContext,
  { hour, x }: HourColumn,
  y: number,
  isSlack: boolean,
): Shape | null {
  const color = context.palette.foreground;
  if (isSlack) {
    return {
      kind: 'rect',
      x: x - 4,
      y: y - 4,
      width: 8,
      height: 8,
      radius: 4,
      stroke: { color, width: 1.25 },
    };
  }
  if (!hour.flow) return null;
  const scale = interpolateLinear(
    0.6,
    1.1,
    Math.min(1, Math.abs(hour.flow.speedKn) / FULL_ARROW_KN),
  );
  return {
    kind: 'symbol',
    path: ARROW_PATH,
    x,
    y,
    scale,
    rotationDeg: hour.flow.towardDeg,
    fill: color,
  };
}

/** The stream's speed, under an arrow that points where it flows to, or a ring at slack water. */
export function buildFlowLayer(context: LayerContext, row: Row): Shape[] {
  const style: TextStyle = { size: 12, weight: 'normal', color: context.palette.foreground };
  const shapes = [
    ...buildWindAgainstTideLayer(context, row),
    ...createHourLabels(context, row.top + 31, style, ({ flow }) =>
      context.formatter.flow.formatNumber(flow && Math.abs(flow.speedKn)),
    ),
  ];
  const slackHours = new Set(
    context.conditions.days.flatMap(({ flowSlacks, hours }) =>
      flowSlacks.map(time => hours[findFirstIndex(hours, hour => hour.end > time)]),
    ),
  );
  for (const column of context.columns) {
    const symbol = createSymbol(context, column, row.top + 14, slackHours.has(column.hour));
    if (symbol) shapes.push(symbol);
  }
  return shapes;
}
