import { formatDay } from '~/lib/format';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { getColumnCenter } from '../hourCells';

/** A rule under each data row. The gutter draws the same ones. */
export function createRowRules({ layout, palette }: LayerContext, width: number): Shape[] {
  return layout.dataRows.map(row => ({
    kind: 'rect',
    x: 0,
    y: row.top + row.height - 1,
    width,
    height: 1,
    fill: palette.border,
  }));
}

/** The hours along the top, with each midnight ruled and named by its weekday. */
export function buildGridLayer(context: LayerContext): Shape[] {
  const { conditions, formatter, layout, palette, getX } = context;
  const hourStyle: TextStyle = { size: 11, weight: 'normal', color: palette['muted-foreground'] };
  const dayStyle: TextStyle = { size: 11, weight: 'semibold', color: palette.primary };
  const y = layout.hours.top + layout.hours.height / 2;
  const shapes = createRowRules(context, context.width);

  for (const day of conditions.days) {
    shapes.push({
      kind: 'rect',
      x: getX(day.start),
      y: 0,
      width: 1,
      height: layout.height,
      fill: palette.outline,
    });
    for (const hour of day.hours) {
      const isFirstHour = hour.start === day.start;
      shapes.push({
        kind: 'label',
        x: getColumnCenter(context, hour),
        y,
        text: isFirstHour
          ? formatDay(day.day, 'weekday')
          : (formatter.hourLabels[Math.floor(hour.minuteOfDay / 60)] ?? ''),
        style: isFirstHour ? dayStyle : hourStyle,
      });
    }
  }
  return shapes;
}
