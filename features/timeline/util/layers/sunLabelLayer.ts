import { describePolarDay, type SkyDay } from '~/features/conditions';
import { containsTime } from '~/lib/time';
import type { LayerContext } from '../../model/scene';
import type { Shape } from '../../model/shape';
import { createPillShapes, PILL_HEIGHT } from '../pills';

const TOP_MARGIN = 5;

function listSunLabels({ conditions, formatter }: LayerContext, sky: SkyDay) {
  function createLabels(name: string, time: number | null) {
    return time === null
      ? []
      : [{ time, text: `${name} ${formatter.formatTime(time, conditions.zone)}` }];
  }

  const labels = [...createLabels('Sunrise', sky.sunrise), ...createLabels('Sunset', sky.sunset)];
  if (labels.length > 0) return labels;
  return [{ time: sky.solarNoon, text: describePolarDay(sky) }];
}

/** Sunrise and sunset, or on a day with neither, what it has instead. */
export function buildSunLabelLayer(context: LayerContext): Shape[] {
  const y = context.layout.sky.top + TOP_MARGIN + PILL_HEIGHT / 2;
  const pills = context.conditions.skyDays
    .flatMap(sky => listSunLabels(context, sky))
    .filter(({ time }) => containsTime(context.interval, time))
    .map(({ time, text }) => ({ x: context.getX(time), y, text }));
  return createPillShapes(pills, context.width);
}
