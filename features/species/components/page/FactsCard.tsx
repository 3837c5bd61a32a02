import { Card, Stat } from '~/components/ui';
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

const STAT_CLASSES = 'max-w-40 grow';

export function FactsCard({ species, season, location }: FactsCardProps) {
  const formatter = useFormatter();
  const { hasAllMonths } = useTierLimits();
  const hasLocation = location.area !== null || location.markName !== null;
  return (
    <Card className='flex-row flex-wrap gap-x-4 gap-y-3'>
      {hasLocation && (
        <Stat {...getSeasonFact(season, location, hasAllMonths)} className={STAT_CLASSES} />
      )}
      <Stat {...getSizeFact(species, formatter)} className={STAT_CLASSES} />
      <Stat {...getPrimeFact(season ? season.prime : species.prime)} className={STAT_CLASSES} />
    </Card>
  );
}
