import { ListRow } from '~/components/ui';
import type { Station } from '~/contract';
import { describeTurn } from '~/features/conditions';
import { useSiteForecast, type Site, type SiteConditions } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { useNow } from '~/hooks/useNow';
import { MISSING_VALUE } from '~/lib/format';
import { getBearingDeg, toCompassPoint } from '~/lib/geo';

export type StationField = 'tideStationId' | 'flowStationId';

export interface StationRowProps {
  site: Site;
  station: Station;
  field: StationField;
  isSelected: boolean;
  onPress: () => void;
}

/** Today and tomorrow always hold the next turn. */
const NEXT_TURN_SELECTION = { dayCount: 2 };

function listTurns(
  conditions: SiteConditions,
  field: StationField,
): { type: string; time: number }[] {
  return field === 'tideStationId'
    ? conditions.turns
    : conditions.flowSlacks.map(time => ({ type: 'Slack', time }));
}

export function StationRow({ site, station, field, isSelected, onPress }: StationRowProps) {
  const formatter = useFormatter();
  const now = useNow();
  const { conditions } = useSiteForecast({ ...site, [field]: station.id }, NEXT_TURN_SELECTION);
  const nextTurn = conditions && listTurns(conditions, field).find(turn => turn.time >= now);
  const nextTurnText = nextTurn
    ? describeTurn(nextTurn, conditions.zone, formatter)
    : MISSING_VALUE;
  return (
    <ListRow
      title={station.name}
      description={`${formatter.describeDistance(station.distanceKm)} ${toCompassPoint(getBearingDeg(site, station))} · next ${nextTurnText}`}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
