import { useClockValue } from '~/hooks/useClockValue';
import { useServices } from '~/hooks/useServices';

/** Read on each tick, since the phone's setting can change while the app is in the background. */
export function useFirstWeekday(): number {
  const { device } = useServices();
  return useClockValue(() => device.getCalendarPreferences().firstWeekday);
}
