import { Card, Stat, TextColumn } from '~/components/ui';
import { useTierLimits } from '~/features/plus';
import { useFormatter } from '~/features/settings';
import type { GuideLocation } from '../../model/guideLocation';
import type { Season } from '../../model/season';
import type { Species } from '../../model/species';
import { getPrimeFact, getSeasonFact, getSizeFact } from '../../util/facts';

interface FactsCardProps {
  species: Species;
  /** In the area of `location`. */
  season: Season | null;
  location: GuideLocation;
}

const MIN_FACT_WIDTH = 96;

export function FactsCard({ species, season, location }: FactsCardProps) {
  const formatter = useFormatter();
  const { hasAllMonths } = useTierLimits();
  const hasLocation = location.area !== null || location.markName !== null;
  const facts = [
    ...(hasLocation ? [getSeasonFact(season, location, hasAllMonths)] : []),
    getSizeFact(species, formatter),
    getPrimeFact(location.area ? season?.prime : species.prime),
  ];
  return (
    <Card className='flex-row flex-wrap gap-3'>
      {facts.map(fact => (
        <TextColumn key={fact.label} minWidth={MIN_FACT_WIDTH}>
          <Stat {...fact} />
        </TextColumn>
      ))}
    </Card>
  );
}
