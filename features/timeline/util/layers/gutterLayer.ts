import type { Formatter } from '~/lib/format';
import { GUTTER_WIDTH, type DataRowName } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { createRowRules } from './gridLayer';

const LEFT_MARGIN = 8;
const LINE_HEIGHT = 12;

/** Each row's name, then its unit where there is room for a second line. */
function getRowTitles({
  rain,
  temperature,
  wind,
  height,
  flow,
}: Formatter): Record<DataRowName, string[]> {
  return {
    comfort: ['Comfort'],
    rain: ['Rain', rain.symbol],
    temperature: [`Temp ${temperature.symbol}`],
    wind: ['Wind', wind.symbol],
    gusts: ['Gusts'],
    swell: ['Swell', `${height.symbol} · s`],
    flow: ['Tide flow', flow.symbol],
  };
}

export function buildGutterLayer(context: LayerContext): Shape[] {
  const { formatter, layout, palette } = context;
  const nameStyle: TextStyle = { size: 10, weight: 'semibold', color: palette['muted-foreground'] };
  const unitStyle: TextStyle = { ...nameStyle, weight: 'normal' };
  const titles = getRowTitles(formatter);

  function createTitle(lines: string[], centerY: number): Shape[] {
    return lines.map((text, index) => ({
      kind: 'text',
      x: LEFT_MARGIN,
      y: centerY + (index - lines.length / 2) * LINE_HEIGHT,
      width: GUTTER_WIDTH - LEFT_MARGIN,
      maxLines: 1,
      text,
      style: index === 0 ? nameStyle : unitStyle,
    }));
  }

  return [
    ...createRowRules(context, GUTTER_WIDTH),
    ...createTitle(['Sky'], layout.sky.top + 15),
    ...createTitle(['Tide', formatter.height.symbol], layout.sky.top + layout.sky.height - 18),
    ...layout.dataRows.flatMap(row => createTitle(titles[row.name], row.top + row.height / 2)),
  ];
}
