import {
  COMFORT_GLYPHS,
  COMFORT_LABELS,
  COMFORT_RATINGS,
  isRatedOnWindAlone,
  WIND_AGAINST_TIDE_LABELS,
  type MarkHour,
} from '~/features/conditions';
import { joinDetails } from '~/lib/text';

const COMFORT_KEY = COMFORT_RATINGS.map(
  rating => `${COMFORT_GLYPHS[rating]} ${COMFORT_LABELS[rating]}`,
).join(', ');

const { lumpy, steep } = WIND_AGAINST_TIDE_LABELS;

/** Explains the ratings in `hours`, since a short run has no room for its word and a picture has no legend. */
export function describeKey(hours: readonly MarkHour[]): string {
  const sentences = [
    hours.some(hour => hour.comfort) && `Comfort: ${COMFORT_KEY}.`,
    hours.some(isRatedOnWindAlone) && 'Hours with no swell forecast are rated on wind alone.',
    hours.some(hour => hour.windAgainstTide) &&
      `Wind against tide: a dashed box is ${lumpy}, a solid box is ${steep}.`,
  ];
  return joinDetails(sentences, ' ');
}
