import { WIND_AGAINST_TIDE_LABELS } from '~/features/conditions';
import { HOUR_WIDTH, type Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { groupRuns } from '../groupRuns';

const INSET = 1.5;
const LUMPY_DASH = [4, 3];
/** Appended to a hex colour. */
const TINT_ALPHA = '14';

/** A box round each run of wind against tide: dashed when Lumpy, solid when Steep. */
export function buildWindAgainstTideLayer(
  { hours, palette, getX }: LayerContext,
  row: Row,
): Shape[] {
  return groupRuns(hours, hour => hour.windAgainstTide).flatMap(
    ({ start, end, value: rating }): Shape[] => {
      const x = getX(start);
      const width = getX(end) - x;
      const color = palette[rating];
      const word = WIND_AGAINST_TIDE_LABELS[rating];
      return [
        {
          kind: 'rect',
          x: x + INSET,
          y: row.top + INSET,
          width: width - 2 * INSET,
          height: row.height - 1 - 2 * INSET,
          radius: 6,
          fill: color + TINT_ALPHA,
          stroke: { color, width: 1.75, dash: rating === 'lumpy' ? LUMPY_DASH : undefined },
        },
        {
          kind: 'label',
          x: x + width / 2,
          y: row.top + row.height - 11,
          text: width > HOUR_WIDTH ? word : word.charAt(0),
          style: { size: 10, weight: 'semibold', color },
        },
      ];
    },
  );
}
