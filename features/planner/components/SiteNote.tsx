import { Text } from '~/components/ui';
import type { TidesReply } from '~/contract';
import { describeStation, describeTideStation, usesTides, type Site } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { useClockValue } from '~/hooks/useNow';
import { describeForeignTimeZone, type Formatter } from '~/lib/format';
import { joinDetails } from '~/lib/text';
import { getLocalNoon, type TimeZone } from '~/lib/timeZone';
import type { PlannerDay } from '../model/plannerDay';

function describeTideSource(site: Site, tides: TidesReply, formatter: Formatter): string {
  return usesTides(site, tides)
    ? `Tides: ${describeTideStation(tides.station, formatter)}`
    : `No tides: the nearest station is ${describeStation(tides.station, formatter)}`;
}

function findZoneNote(zone: TimeZone, days: readonly PlannerDay[]): string | null {
  for (const { day } of days.filter(({ fill }) => fill !== 'unknown')) {
    const note = describeForeignTimeZone(zone, getLocalNoon(zone, day));
    if (note) return note;
  }
  return null;
}

export interface SiteNoteProps {
  site: Site;
  tides: TidesReply | undefined;
  zone: TimeZone;
  days: readonly PlannerDay[];
}

/** Names the tide station, and the time zone if it differs from the phone's on any of `days`. */
export function SiteNote({ site, tides, zone, days }: SiteNoteProps) {
  const formatter = useFormatter();
  const zoneNote = useClockValue(() => findZoneNote(zone, days));
  return (
    <Text variant='caption'>
      {joinDetails([tides && describeTideSource(site, tides, formatter), zoneNote])}
    </Text>
  );
}
