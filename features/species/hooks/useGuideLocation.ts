import { useMemo } from 'react';
import { findArea, getArea } from '~/features/coverage';
import { useNow } from '~/hooks/useNow';
import type { Position } from '~/lib/geo';
import type { GuideLocation } from '../model/guideLocation';
import { useGuideView } from '../store/guideViewStore';
import { getMonthInArea } from '../util/getMonth';

/** The browsed area if there is one, or else the area of `mark`. */
export function useGuideLocation(mark: (Position & { name: string }) | undefined): GuideLocation {
  const browsedArea = getArea(useGuideView(view => view.browsedAreaCode));
  const now = useNow();
  return useMemo(() => {
    const activeMark = browsedArea ? undefined : mark;
    const area = activeMark ? findArea(activeMark) : browsedArea;
    return { area, markName: activeMark?.name ?? null, currentMonth: getMonthInArea(area, now) };
  }, [browsedArea, mark, now]);
}
