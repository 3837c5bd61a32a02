import { Badge } from '~/components/ui';
import type { WindAgainstTide } from '../model/comfort';
import { WIND_AGAINST_TIDE_LABELS } from '../model/labels';

const OUTLINE_CLASSES: Record<WindAgainstTide, string> = {
  lumpy: 'border-dashed border-lumpy',
  steep: 'border-solid border-steep',
};

export function WindAgainstTideBadge({ rating }: { rating: WindAgainstTide }) {
  return (
    <Badge
      label={WIND_AGAINST_TIDE_LABELS[rating]}
      color={rating}
      className={`border-2 bg-card px-2 py-0.5 ${OUTLINE_CLASSES[rating]}`}
    />
  );
}
