import type { Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { createHourLabels } from '../hourCells';

/** From here a decimal no longer fits in a column. */
const WHOLE_NUMBER_THRESHOLD = 9.95;

/** The sea's height, over its period in seconds. */
export function buildSwellLayer(context: LayerContext, row: Row): Shape[] {
  const { height, wavePeriod } = context.formatter;
  const heightStyle: TextStyle = {
    size: 12,
    weight: 'semibold',
    color: context.palette.foreground,
  };
  const periodStyle: TextStyle = {
    size: 10,
    weight: 'normal',
    color: context.palette['muted-foreground'],
  };
  return [
    ...createHourLabels(context, row.top + 12, heightStyle, ({ weather }) => {
      const decimals = height.convert(weather?.swellM ?? 0) < WHOLE_NUMBER_THRESHOLD ? 1 : 0;
      return height.formatNumber(weather?.swellM, decimals);
    }),
    ...createHourLabels(context, row.top + 27, periodStyle, ({ weather }) =>
      wavePeriod.format(weather?.swellPeriodS).replace(' ', ''),
    ),
  ];
}
