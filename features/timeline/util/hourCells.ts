import type { MarkHour } from '~/features/conditions';
import type { LayerContext } from '../model/scene';
import type { Shape, TextStyle } from '../model/shape';

/** Points up, so that a rotation by a compass direction makes it point that way. */
export const ARROW_PATH = 'M 0 -7 L 5 6 L 0 3 L -5 6 Z';

/** A label in each hour's column, centred on `y`. */
export function createHourLabels(
  context: LayerContext,
  y: number,
  style: TextStyle,
  getText: (hour: MarkHour) => string,
): Shape[] {
  return context.columns.map(({ hour, x }) => ({
    kind: 'label',
    x,
    y,
    text: getText(hour),
    style,
  }));
}
