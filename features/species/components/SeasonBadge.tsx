import { Badge, type BadgeProps } from '~/components/ui';
import { SHORT_SEASON_LABELS } from '../model/labels';
import type { SeasonState } from '../model/season';

const BADGE_STYLES: Record<SeasonState, Omit<BadgeProps, 'label'>> = {
  best: { color: 'primary-foreground', className: 'bg-primary px-2' },
  inSeason: { className: 'px-2' },
  outOfSeason: { color: 'muted-foreground', className: 'bg-muted px-2' },
};

export function SeasonBadge({ state }: { state: SeasonState }) {
  return <Badge label={SHORT_SEASON_LABELS[state]} {...BADGE_STYLES[state]} />;
}
