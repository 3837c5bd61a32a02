import { Text } from '~/components/ui';
import { useClockValue } from '~/hooks/useNow';
import { describeForeignTimeZone } from '~/lib/format';
import type { TimeZone } from '~/lib/timeZone';

export function MarkClockNote({ zone }: { zone: TimeZone }) {
  const note = useClockValue(now => describeForeignTimeZone(zone, now));
  return note !== null && <Text variant='caption'>{note}</Text>;
}
