import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, PressableCard, Text, TextColumn } from '~/components/ui';
import { mergeClasses } from '~/lib/mergeClasses';
import { joinDetails } from '~/lib/text';
import type { SpeciesItem } from '../model/guideList';
import { SHORT_SEASON_LABELS } from '../model/labels';
import { capitalizeName } from '../util/names';
import { SeasonBadge } from './SeasonBadge';
import { SpeciesSilhouette } from './SpeciesSilhouette';

interface SpeciesRowProps extends SpeciesItem {
  isSelected: boolean;
  onPress: (speciesId: string) => void;
}

export const SpeciesRow = memo(function SpeciesRow({
  species,
  state,
  isStarred,
  otherName,
  isSelected,
  onPress,
}: SpeciesRowProps) {
  const labelParts = [
    species.commonName,
    species.scientificName,
    otherName && `also called ${otherName}`,
    state && SHORT_SEASON_LABELS[state],
    isStarred && 'starred',
    isSelected && 'selected',
  ];
  return (
    <PressableCard
      aria-label={joinDetails(labelParts, ', ')}
      className={mergeClasses(
        'mb-2 flex-row items-center gap-3 px-3 py-2.5',
        isSelected && 'border-primary bg-accent',
      )}
      onPress={() => onPress(species.id)}
    >
      <SpeciesSilhouette form={species.form} className='w-[64px]' />
      <View className='flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1'>
        <TextColumn minWidth={112}>
          <View className='flex-row items-center gap-1.5'>
            <Text variant='strong' className='shrink leading-5'>
              {species.commonName}
            </Text>
            {isStarred && <Icon as={Star} color='primary' size={14} isFilled />}
          </View>
          <Text variant='detail' className='font-italic'>
            {species.scientificName}
          </Text>
          {otherName !== undefined && (
            <Text variant='label' className='text-primary'>
              {capitalizeName(otherName)}
            </Text>
          )}
        </TextColumn>
        {state && <SeasonBadge state={state} />}
      </View>
    </PressableCard>
  );
});
