import { formatDay } from '~/lib/format';
import { getLocalDay } from '~/lib/timeZone';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';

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
  const dayStarts = new Set(conditions.days.map(day => day.start));

  const dayRules = conditions.days.map((day): Shape => ({
    kind: 'rect',
    x: getX(day.start),
    y: 0,
    width: 1,
    height: layout.height,
    fill: palette.outline,
  }));
  const labels = context.columns.map(({ hour, x }): Shape => {
    if (dayStarts.has(hour.start)) {
      const text = formatDay(getLocalDay(conditions.zone, hour.start), 'weekday');
      return { kind: 'label', x, y, text, style: dayStyle };
    }
    const text = formatter.hourLabels[Math.floor(hour.minuteOfDay / 60)] ?? '';
    return { kind: 'label', x, y, text, style: hourStyle };
  });
  return [...createRowRules(context, context.width), ...dayRules, ...labels];
}
