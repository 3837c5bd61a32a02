import type { ReactNode } from 'react';
import { ScreenHeader, ScreenScroll, Text } from '~/components/ui';
import { getSeason } from '../../api/seasons';
import type { GuideLocation } from '../../model/guideLocation';
import type { Species } from '../../model/species';
import type { OpenUpgrade } from '../../model/upgrade';
import { GuidanceNote } from '../GuidanceNote';
import { FactsCard } from './FactsCard';
import { HazardNotes } from './HazardNotes';
import { HowToCatchCard } from './HowToCatchCard';
import { OtherNamesCard } from './OtherNamesCard';
import { SpeciesHero } from './SpeciesHero';
import { StarButton } from './StarButton';
import { WhereToCatchCard } from './WhereToCatchCard';

export interface SpeciesPageProps {
  species: Species;
  location: GuideLocation;
  /** The back button, where the page is a screen of its own. */
  leading?: ReactNode;
  onUpgrade: OpenUpgrade;
}

export function SpeciesPage({ species, location, leading, onUpgrade }: SpeciesPageProps) {
  const season = location.area && getSeason(species, location.area);
  const subtitle = (
    <Text variant='detail' className='font-italic'>
      {species.scientificName}
    </Text>
  );
  return (
    <>
      <ScreenHeader title={species.commonName} subtitle={subtitle} leading={leading}>
        <StarButton species={species} onUpgrade={onUpgrade} />
      </ScreenHeader>
      <ScreenScroll key={species.id} tabIndex={0} contentContainerClassName='gap-3'>
        <SpeciesHero species={species} localName={season?.localName} />
        <FactsCard species={species} season={season} location={location} />
        {species.hazards && <HazardNotes hazards={species.hazards} />}
        <WhereToCatchCard species={species} location={location} onUpgrade={onUpgrade} />
        <HowToCatchCard species={species} />
        <OtherNamesCard names={species.names} />
        <GuidanceNote />
      </ScreenScroll>
    </>
  );
}
