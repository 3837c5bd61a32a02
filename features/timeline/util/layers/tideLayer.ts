import { sliceSorted } from '~/lib/sortedArray';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_WIDTH } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, Stroke } from '../../model/shape';

const SURFACE_STROKE: Stroke = { color: SEASCAPE_COLORS.seaLine, width: 1.75 };

/** The sea under the backend's sampled curve, so that double tides and stands show. */
export function buildTideLayer({
  conditions,
  layout: { sky },
  tidePoints,
  getX,
}: LayerContext): Shape[] {
  const bottom = sky.top + sky.height;
  const area = {
    top: bottom - sky.height / 2,
    bottom,
    colors: [SEASCAPE_COLORS.seaTop, SEASCAPE_COLORS.seaBottom],
  };

  return conditions.days.map(day => {
    const x = getX(day.start);
    const width = getX(day.end) - x;
    // The curve runs an hour past each midnight and is clipped there, so the days join smoothly.
    const points = sliceSorted(
      tidePoints,
      point => point.x >= x - HOUR_WIDTH,
      point => point.x > x + width + HOUR_WIDTH,
    ).map(point => ({ x: point.x - x, y: point.y }));
    const curve: Shape = { kind: 'curve', x: 0, width, points, stroke: SURFACE_STROKE, area };
    return { kind: 'group', x, y: 0, width, height: bottom, shapes: [curve] };
  });
}
