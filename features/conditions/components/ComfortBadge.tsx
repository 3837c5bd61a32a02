import { View } from 'react-native';
import { Badge } from '~/components/ui';
import type { ComfortRating, WindAgainstTide } from '../model/comfort';
import { COMFORT_GLYPHS, COMFORT_LABELS } from '../model/labels';
import { describeRatings } from '../util/describeRatings';
import { WindAgainstTideBadge } from './WindAgainstTideBadge';

const FILL_CLASSES: Record<ComfortRating, string> = {
  settled: 'bg-settled',
  mixed: 'bg-mixed',
  rough: 'bg-rough',
};

export interface ComfortBadgeProps {
  rating: ComfortRating;
  /** Required, because a Settled hour can still hold wind against tide. */
  windAgainstTide: WindAgainstTide | null;
}

export function ComfortBadge({ rating, windAgainstTide }: ComfortBadgeProps) {
  return (
    <View
      accessible
      role='img'
      aria-label={describeRatings(rating, windAgainstTide)}
      className='flex-row flex-wrap items-center justify-end gap-1'
    >
      {windAgainstTide && <WindAgainstTideBadge rating={windAgainstTide} />}
      <Badge
        label={`${COMFORT_GLYPHS[rating]} ${COMFORT_LABELS[rating]}`}
        color={`${rating}-foreground`}
        className={FILL_CLASSES[rating]}
      />
    </View>
  );
}
