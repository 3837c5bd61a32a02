import type { Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { ARROW_PATH, createHourLabels } from '../hourCells';

/** The wind's speed, under an arrow that points where it blows to. */
export function buildWindLayer(context: LayerContext, row: Row): Shape[] {
  const { formatter, palette } = context;
  const style: TextStyle = { size: 13, weight: 'semibold', color: palette.foreground };
  const shapes = createHourLabels(context, row.top + 31, style, hour =>
    formatter.wind.formatNumber(hour.weather?.windMs),
  );

  for (const { hour, x } of context.columns) {
    const fromDeg = hour.weather?.windDirDeg ?? null;
    if (fromDeg === null) continue;
    shapes.push({
      kind: 'symbol',
      path: ARROW_PATH,
      x,
      y: row.top + 13,
      rotationDeg: (fromDeg + 180) % 360,
      fill: palette.primary,
    });
  }
  return shapes;
}
