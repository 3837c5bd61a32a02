import { COMFORT_GLYPHS, COMFORT_LABELS, type ComfortRating } from '~/features/conditions';
import { MISSING_VALUE } from '~/lib/format';
import { HOUR_WIDTH, type Row } from '../../model/layout';
import type { LayerContext } from '../../model/scene';
import type { Shape, TextStyle } from '../../model/shape';
import { groupRuns } from '../groupRuns';

const INSET = 4;
const MIN_WIDTH_FOR_WORD = 3 * HOUR_WIDTH;

/** A long run repeats its label, so that one is always in view on a phone. */
const MAX_LABEL_SPACING = 7 * HOUR_WIDTH;

function getLabel(rating: ComfortRating | 'unrated', runWidth: number): string {
  if (rating === 'unrated') return MISSING_VALUE;
  const glyph = COMFORT_GLYPHS[rating];
  return runWidth < MIN_WIDTH_FOR_WORD ? glyph : `${glyph} ${COMFORT_LABELS[rating]}`;
}

export function buildComfortLayer({ hours, palette, getX }: LayerContext, row: Row): Shape[] {
  return groupRuns(hours, hour => hour.comfort?.rating ?? 'unrated').flatMap(
    ({ start, end, value: rating }): Shape[] => {
      const x = getX(start);
      const width = getX(end) - x;
      const role = rating === 'unrated' ? 'muted' : rating;
      const style: TextStyle = {
        size: 12,
        weight: 'semibold',
        color: palette[`${role}-foreground`],
      };
      const labelCount = Math.ceil(width / MAX_LABEL_SPACING);
      const labels = Array.from({ length: labelCount }, (_, index): Shape => ({
        kind: 'label',
        x: x + (width * (index + 0.5)) / labelCount,
        y: row.top + row.height / 2,
        text: getLabel(rating, width),
        style,
      }));
      // On a band, the dash of a missing value would read as the flat line of Settled.
      if (rating === 'unrated') return labels;

      return [
        {
          kind: 'rect',
          x: x + 1,
          y: row.top + INSET,
          width: width - 2,
          height: row.height - 2 * INSET,
          radius: 6,
          fill: palette[rating],
        },
        ...labels,
      ];
    },
  );
}
