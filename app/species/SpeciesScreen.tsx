import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Screen } from '~/components/ui';
import { useSelectedMark } from '~/features/mark';
import { clearBrowsedArea, SpeciesBrowser, useGuideLocation } from '~/features/species';
import { useIsTablet } from '~/hooks/useIsTablet';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import type { SpeciesRoutes } from '../navigation/routes';
import { StorageNotices } from '../StorageNotices';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { GuideHeader } from './GuideHeader';
import { SpeciesPane } from './SpeciesPane';

/** Gives each pane the width of a small phone. An upright tablet has less beside its sidebar. */
const MIN_TWO_PANE_WIDTH = 680;

export function SpeciesScreen({
  navigation,
}: NativeStackScreenProps<SpeciesRoutes, 'SpeciesList'>) {
  const mark = useSelectedMark();
  const location = useGuideLocation(mark);
  const openUpgrade = useOpenUpgrade();
  const [size, handleLayout] = useLayoutSize();
  const hasTwoPanes = useIsTablet() && size !== null && size.width >= MIN_TWO_PANE_WIDTH;
  const [selectedId, setSelectedId] = useState<string | null>(null);

  // Selecting another mark returns the guide to that mark's area.
  useEffect(() => clearBrowsedArea, [mark?.id]);

  // A rotation that removes the second pane keeps its fish open, as a screen.
  useEffect(() => {
    if (hasTwoPanes || selectedId === null || !navigation.isFocused()) return;
    navigation.navigate('SpeciesDetail', { speciesId: selectedId });
    return navigation.addListener('focus', () => setSelectedId(null));
  }, [hasTwoPanes, selectedId, navigation]);

  const openSpecies = useCallback(
    (speciesId: string) => {
      Keyboard.dismiss();
      if (hasTwoPanes) setSelectedId(speciesId);
      else navigation.navigate('SpeciesDetail', { speciesId });
    },
    [hasTwoPanes, navigation],
  );

  return (
    <Screen>
      <View className='flex-1 flex-row' onLayout={handleLayout}>
        <View className={hasTwoPanes ? 'w-[360px]' : 'flex-1'}>
          <GuideHeader isAtMark={location.markName !== null} />
          <StorageNotices />
          <SpeciesBrowser
            location={location}
            selectedId={hasTwoPanes ? selectedId : null}
            onSelect={openSpecies}
            onOpenCoverage={() => navigation.navigate('Coverage')}
            onUpgrade={openUpgrade}
          />
        </View>
        {hasTwoPanes && (
          <View className='flex-1 border-l border-border'>
            <SpeciesPane speciesId={selectedId} />
          </View>
        )}
      </View>
    </Screen>
  );
}
