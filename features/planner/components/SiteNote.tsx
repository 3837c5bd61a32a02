import { Text } from '~/components/ui';
import type { TidesReply } from '~/contract';
import { describeStation, describeTideStation, usesTides, type Site } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { formatTimeZone, type Formatter } from '~/lib/format';
import { MINUTE_MS } from '~/lib/time';
import { getOffsetMs, type TimeZone } from '~/lib/timeZone';
import { joinDetails } from '../util/joinDetails';

function describeTideSource(site: Site, tides: TidesReply, formatter: Formatter): string {
  return usesTides(site, tides)
    ? `Tides: ${describeTideStation(tides.station, formatter)}`
    : `No tides: the nearest station is ${describeStation(tides.station, formatter)}`;
}

export interface SiteNoteProps {
  site: Site;
  tides: TidesReply | undefined;
  zone: TimeZone;
  /** The instant at which the zone is compared with the phone's. */
  time: number;
}

/** Names the tide station, and the mark's time zone where it differs from the phone's. */
export function SiteNote({ site, tides, zone, time }: SiteNoteProps) {
  const formatter = useFormatter();
  const isPhoneZone = getOffsetMs(zone, time) === -new Date(time).getTimezoneOffset() * MINUTE_MS;
  return (
    <Text variant='caption'>
      {joinDetails([
        tides && describeTideSource(site, tides, formatter),
        isPhoneZone ? null : `Times in ${formatTimeZone(zone, time)}`,
      ])}
    </Text>
  );
}
