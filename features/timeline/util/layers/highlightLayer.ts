import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import type { Highlight, LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { groupRuns } from '../groupRuns';
import { estimateTextWidth } from '../pills';

const BAR_HEIGHT = 18;
const BAR_GAP = 4;
const LABEL_STYLE: TextStyle = {
  size: 11,
  weight: 'semibold',
  color: SEASCAPE_COLORS.highlightText,
};

/** The whole label, else its last word, else the glyph. */
function fitLabel({ label, glyph }: Highlight, width: number): string {
  const candidates = [`${glyph} ${label}`, label, label.slice(label.lastIndexOf(' ') + 1)];
  return (
    candidates.find(text => estimateTextWidth(text, LABEL_STYLE.size) < width - BAR_HEIGHT / 2) ??
    glyph
  );
}

/** A band of light over each run of highlighted hours, named on a bar at its foot. */
export function buildHighlightLayer({
  highlights,
  hours,
  layout: { sky },
  getX,
}: LayerContext): Shape[] {
  return highlights.flatMap((highlight, laneIndex) => {
    const barTop = sky.top + sky.height - (laneIndex + 1) * (BAR_HEIGHT + BAR_GAP);
    return groupRuns(hours, hour => highlight.includesHour(hour) || null).flatMap(
      (run): Shape[] => {
        const x = getX(run.start);
        const width = getX(run.end) - x;
        return [
          {
            kind: 'rect',
            x,
            y: sky.top,
            width,
            height: sky.height,
            fill: SEASCAPE_COLORS.highlightBand,
          },
          {
            kind: 'rect',
            x,
            y: barTop,
            width,
            height: BAR_HEIGHT,
            radius: BAR_HEIGHT / 2,
            fill: SEASCAPE_COLORS.highlight,
          },
          {
            kind: 'label',
            x: x + width / 2,
            y: barTop + BAR_HEIGHT / 2,
            text: fitLabel(highlight, width),
            style: LABEL_STYLE,
          },
        ];
      },
    );
  });
}
