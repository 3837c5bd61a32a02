import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { Place } from '~/contract';
import { useRemainingMarkCount, type Mark } from '~/features/mark';
import type { MarksRoutes } from '../navigation/routes';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

export function useMarksNavigation() {
  return useNavigation<NativeStackNavigationProp<MarksRoutes>>();
}

export function useOpenTimeline(): (mark: Mark) => void {
  const navigation = useMarksNavigation();
  return useCallback(mark => navigation.navigate('Timeline', { markId: mark.id }), [navigation]);
}

/** At the tier's limit, Upgrade opens first, and Add mark follows a purchase. */
export function useOpenAddMark(): (place?: Place) => void {
  const navigation = useMarksNavigation();
  const openUpgrade = useOpenUpgrade();
  const hasRoom = useRemainingMarkCount() > 0;
  return function openAddMark(place) {
    const openEditor = () => navigation.navigate('AddMark', { place });
    if (hasRoom) openEditor();
    else openUpgrade('maxMarks', openEditor);
  };
}
