import { Text } from '~/components/ui';
import type { SiteConditions } from '~/features/forecast';
import { useClockValue } from '~/hooks/useClockValue';
import { describeForeignTimeZone } from '~/lib/format';

export function MarkClockNote({ conditions: { zone, days } }: { conditions: SiteConditions }) {
  const note = useClockValue(() => describeForeignTimeZone(zone, days));
  return note !== null && <Text variant='caption'>{note}</Text>;
}
