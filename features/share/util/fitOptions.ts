import { clamp } from '~/lib/math';
import { MAX_SHARED_DAYS, type PictureOptions } from '../model/picture';

/** Keeps the picture within the available days, starting earlier if it would run past the last. */
export function fitOptions(options: PictureOptions, availableDayCount: number): PictureOptions {
  const dayCount = Math.min(options.dayCount, availableDayCount, MAX_SHARED_DAYS);
  const firstDayIndex = clamp(options.firstDayIndex, 0, availableDayCount - dayCount);
  return { ...options, dayCount, firstDayIndex };
}
