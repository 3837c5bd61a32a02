import { Text } from '~/components/ui';
import type { TidesReply } from '~/contract';
import { describeTideSource, type Site } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { useClockValue } from '~/hooks/useClockValue';
import { describeForeignTimeZone } from '~/lib/format';
import { joinDetails } from '~/lib/text';
import type { TimeZone } from '~/lib/timeZone';
import type { PlannerDay } from '../model/plannerDay';

export interface SiteNoteProps {
  site: Site;
  tides: TidesReply | undefined;
  zone: TimeZone;
  days: readonly PlannerDay[];
}

/** Names the tide station, and the time zone if it differs from the phone's on any of `days`. */
export function SiteNote({ site, tides, zone, days }: SiteNoteProps) {
  const formatter = useFormatter();
  const knownDays = days
    .filter(day => day.fill !== 'unknown')
    .flatMap(day => day.markDays[0] ?? []);
  const zoneNote = useClockValue(() => describeForeignTimeZone(zone, knownDays));
  return (
    <Text variant='caption'>
      {joinDetails([tides && describeTideSource(site, tides, formatter), zoneNote])}
    </Text>
  );
}
