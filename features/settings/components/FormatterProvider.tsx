import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useClockValue } from '~/hooks/useClockValue';
import { useServices } from '~/hooks/useServices';
import { createFormatter } from '~/lib/format';
import { FormatterContext } from '../hooks/useFormatter';
import { useSetting } from '../store/settingsStore';

export function FormatterProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const units = useSetting('units');
  const windUnit = useSetting('windUnit');
  // Read on each tick, since the phone's clock format can change while the app is in the background.
  const uses24HourClock = useClockValue(() => device.getCalendarPreferences().uses24HourClock);
  const formatter = useMemo(
    () => createFormatter({ units, windUnit, uses24HourClock }),
    [units, windUnit, uses24HourClock],
  );
  return <FormatterContext value={useDeferredValue(formatter)}>{children}</FormatterContext>;
}
