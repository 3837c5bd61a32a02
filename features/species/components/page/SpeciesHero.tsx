import { View } from 'react-native';
import { Text } from '~/components/ui';
import type { Species } from '../../model/species';
import { listHeadlineNames } from '../../util/names';
import { SpeciesSilhouette } from '../SpeciesSilhouette';

interface SpeciesHeroProps {
  species: Species;
  localName?: string;
}

export function SpeciesHero({ species, localName }: SpeciesHeroProps) {
  const names = listHeadlineNames(species, localName);
  return (
    <View className='items-center gap-1 rounded-2xl bg-accent px-4 py-3'>
      <SpeciesSilhouette form={species.form} className='w-[256px] max-w-full' />
      {names.length > 0 && (
        <Text variant='detail' className='text-center'>
          {names.join(' · ')}
        </Text>
      )}
    </View>
  );
}
