import { Text } from '~/components/ui';
import { useClockValue } from '~/hooks/useNow';
import type { TimeZone } from '~/lib/timeZone';
import { describeMarkClock } from '../../util/describeMarkClock';

export function MarkClockNote({ zone }: { zone: TimeZone }) {
  const note = useClockValue(now => describeMarkClock(zone, now));
  return note !== null && <Text variant='caption'>{note}</Text>;
}
