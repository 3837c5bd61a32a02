import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '~/components/ui';
import { findArea } from '~/features/coverage';
import type { Position } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import { getPrimeStatus, type PrimeStatus } from '../../api/getPrimeStatus';
import { useTargetSpecies } from '../../hooks/useTargetSpecies';
import { NO_PRIME_TIME_MESSAGE } from '../../model/labels';
import { getMonthOfDay } from '../../util/getMonth';
import { describePrime } from '../../util/prime';
import { SpeciesPickerSheet } from './SpeciesPickerSheet';

export interface PrimeTimeChipProps {
  position: Position;
  /** Any day of the month being read. */
  day: EpochDay;
  onOpenCoverage: () => void;
}

function describeStatus(status: PrimeStatus): string {
  switch (status.kind) {
    case 'prime':
      return `Prime time: ${describePrime(status.prime).join(', ').toLowerCase()}`;
    case 'outOfSeason':
      return 'Out of season here';
    case 'unrecorded':
      return NO_PRIME_TIME_MESSAGE;
    case 'notCovered':
      return 'Not covered here';
  }
}

/** Names the picked species, opens the picker, and says which hours are marked or why none are. */
export function PrimeTimeChip({ position, day, onOpenCoverage }: PrimeTimeChipProps) {
  const species = useTargetSpecies();
  const month = getMonthOfDay(day);
  const status = species && getPrimeStatus(species, findArea(position), month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View className='shrink flex-row flex-wrap items-center gap-x-2 gap-y-1'>
      <Button
        variant={species ? 'tonal' : 'outline'}
        size='compact'
        icon={Fish}
        label={species?.commonName ?? 'Pick a species'}
        accessibilityHint='Picks the species whose prime time the timeline marks'
        numberOfLines={1}
        className='max-w-full'
        onPress={() => setIsPickerOpen(true)}
      />
      {status && (
        <Text role='status' variant='caption' className='shrink px-1'>
          {describeStatus(status)}
        </Text>
      )}
      {isPickerOpen && (
        <SpeciesPickerSheet
          position={position}
          month={month}
          selectedId={species?.id ?? null}
          onOpenCoverage={onOpenCoverage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
