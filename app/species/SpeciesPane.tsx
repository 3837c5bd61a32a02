import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '~/components/ui';
import { useSelectedMark } from '~/features/mark';
import { getSpecies, SpeciesPage, useGuideLocation } from '~/features/species';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

interface SpeciesPaneProps {
  speciesId: string | null;
  leading?: ReactNode;
}

/** A species' page for the selected mark: a screen on a phone, the second pane on a tablet. */
export function SpeciesPane({ speciesId, leading }: SpeciesPaneProps) {
  const location = useGuideLocation(useSelectedMark());
  const openUpgrade = useOpenUpgrade();
  const species = speciesId === null ? null : getSpecies(speciesId);
  if (!species) {
    return (
      <View className='flex-1 justify-center'>
        <EmptyState
          icon={Fish}
          title='Choose a fish'
          message='See where and when to catch it, and what to use.'
        />
      </View>
    );
  }
  return (
    <SpeciesPage species={species} location={location} leading={leading} onUpgrade={openUpgrade} />
  );
}
