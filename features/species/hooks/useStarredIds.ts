import { useMemo } from 'react';
import { starsTable } from '../store/starsTable';

export function useStarredIds(): ReadonlySet<string> {
  const stars = starsTable.useStore(state => state.rows);
  return useMemo(() => new Set(stars.map(star => star.speciesId)), [stars]);
}
