import { HOUR_WIDTH, type Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';

/** Heavy rain, in millimetres an hour, fills the bar. */
const FULL_BAR_MM = 4;
const MAX_BAR_HEIGHT = 12;
const BAR_WIDTH = HOUR_WIDTH - 10;
const DRY_HOUR = '·';

export function buildRainLayer(context: LayerContext, row: Row): Shape[] {
  const { formatter, palette } = context;
  const wetStyle: TextStyle = { size: 10, weight: 'normal', color: palette.foreground };
  const dryStyle: TextStyle = { size: 12, weight: 'normal', color: palette['muted-foreground'] };
  const shapes: Shape[] = [];

  for (const { hour, x } of context.columns) {
    const rainMm = hour.weather?.rainMm ?? null;
    const text = rainMm === 0 ? DRY_HOUR : formatter.rain.formatNumber(rainMm);
    if (rainMm === null || rainMm === 0) {
      shapes.push({ kind: 'label', x, y: row.top + row.height / 2, text, style: dryStyle });
      continue;
    }
    // The square root keeps drizzle visible.
    const height = MAX_BAR_HEIGHT * Math.sqrt(Math.min(1, rainMm / FULL_BAR_MM));
    shapes.push(
      { kind: 'label', x, y: row.top + 8, text, style: wetStyle },
      {
        kind: 'rect',
        x: x - BAR_WIDTH / 2,
        y: row.top + row.height - 3 - height,
        width: BAR_WIDTH,
        height,
        radius: 2,
        fill: palette.rain,
      },
    );
  }
  return shapes;
}
