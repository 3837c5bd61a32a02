import type { Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { createHourLabels } from '../hourCells';

export function buildGustLayer(context: LayerContext, row: Row): Shape[] {
  const style: TextStyle = {
    size: 12,
    weight: 'normal',
    color: context.palette['muted-foreground'],
  };
  return createHourLabels(context, row.top + row.height / 2, style, hour =>
    context.formatter.wind.formatNumber(hour.weather?.gustMs),
  );
}
