import { Badge, type BadgeProps } from '~/components/ui';
import type { SeasonState } from '../model/season';

const BADGES: Record<SeasonState, BadgeProps> = {
  best: { label: 'Best', color: 'primary-foreground', className: 'bg-primary px-2' },
  inSeason: { label: 'In season', className: 'px-2' },
  outOfSeason: { label: 'Off season', color: 'muted-foreground', className: 'bg-muted px-2' },
};

export function SeasonBadge({ state }: { state: SeasonState }) {
  return <Badge {...BADGES[state]} />;
}
