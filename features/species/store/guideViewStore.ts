import { create } from 'zustand';
import type { EpochDay } from '~/lib/time';
import type { GuideView } from '../model/guideList';
import { getMonthOfDay } from '../util/getMonth';

export const useGuideView = create<GuideView>(() => ({
  query: '',
  tab: 'here',
  access: [],
  month: null,
  browsedAreaCode: null,
}));

export function editGuideView(changes: Partial<GuideView>): void {
  useGuideView.setState(changes);
}

export function browseArea(areaCode: string): void {
  editGuideView({ browsedAreaCode: areaCode, query: '', tab: 'here' });
}

/** Shows the fish at the selected mark in the month of `day`. */
export function browseMonthOfDay(day: EpochDay): void {
  editGuideView({ browsedAreaCode: null, query: '', tab: 'here', month: getMonthOfDay(day) });
}

export function clearBrowsedArea(): void {
  editGuideView({ browsedAreaCode: null });
}
