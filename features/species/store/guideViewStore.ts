import { create } from 'zustand';
import type { GuideView } from '../model/guideList';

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

export function clearBrowsedArea(): void {
  editGuideView({ browsedAreaCode: null });
}
