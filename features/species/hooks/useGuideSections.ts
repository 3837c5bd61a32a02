import { useDeferredValue, useMemo } from 'react';
import { useTierLimits } from '~/features/plus';
import { listGuideSections } from '../api/listSections';
import type { GuideLocation } from '../model/guideLocation';
import { useGuideView } from '../store/guideViewStore';
import { useStarredIds } from './useStarredIds';

/** The guide's list, with the view and month that it shows. It may lag a keystroke behind. */
export function useGuideSections({ area, currentMonth }: GuideLocation) {
  const view = useDeferredValue(useGuideView());
  const starredIds = useDeferredValue(useStarredIds());
  const month = useTierLimits().hasAllMonths ? (view.month ?? currentMonth) : currentMonth;

  return useMemo(() => {
    const context = { area, month, starredIds };
    const sections = listGuideSections(view, context);
    const isFilteredOut =
      sections.length === 0 && listGuideSections({ ...view, access: [] }, context).length > 0;
    return { view, month, sections, isFilteredOut };
  }, [view, area, month, starredIds]);
}
