import { getTierLimits, TierLimitError } from '~/features/plus';
import { toIsoInstant } from '~/lib/time';
import { starsTable } from '../store/starsTable';

/** Rejects with a `TierLimitError` if the tier allows no more stars. */
export function addStar(speciesId: string, now: number): Promise<void> {
  return starsTable.update(stars => {
    if (stars.some(star => star.speciesId === speciesId)) return stars;
    if (stars.length >= getTierLimits().maxStars) throw new TierLimitError('maxStars');
    return [...stars, { speciesId, starredAt: toIsoInstant(now) }];
  });
}

export function removeStar(speciesId: string): Promise<void> {
  return starsTable.update(stars => stars.filter(star => star.speciesId !== speciesId));
}
