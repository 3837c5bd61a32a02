import type { MarkHour } from '~/features/conditions';
import type { LayerContext } from '../model/scene';
import type { Shape, TextStyle } from '../model/shape';

/** Points up, so that a rotation by a compass direction makes it point that way. */
export const ARROW_PATH = 'M 0 -7 L 5 6 L 0 3 L -5 6 Z';

export function getColumnCenter({ getX }: Pick<LayerContext, 'getX'>, hour: MarkHour): number {
  return getX((hour.start + hour.end) / 2);
}

/** A label in each hour's column, centred on `y`. */
export function createHourLabels(
  context: LayerContext,
  y: number,
  style: TextStyle,
  getText: (hour: MarkHour) => string,
): Shape[] {
  return context.hours.map((hour, index) => ({
    kind: 'label',
    x: context.columnCenters[index] ?? 0,
    y,
    text: getText(hour),
    style,
  }));
}
