import { MISSING_VALUE } from '~/lib/format';
import type { Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { createHourLabels } from '../hourCells';

export function buildTemperatureLayer(context: LayerContext, row: Row): Shape[] {
  const style: TextStyle = { size: 11, weight: 'normal', color: context.palette.foreground };
  return createHourLabels(context, row.top + row.height / 2, style, hour => {
    const text = context.formatter.temperature.formatNumber(hour.weather?.tempC);
    return text === MISSING_VALUE ? text : `${text}°`;
  });
}
