import { systemClock, type Clock } from '~/services/clock';
import { useDevSettings } from '../panel/devSettings';

export const devClock: Clock = {
  getNow: () => systemClock.getNow() + useDevSettings.getState().clockOffsetMs,
  subscribe(onTick) {
    const unsubscribeClock = systemClock.subscribe(onTick);
    const unsubscribePanel = useDevSettings.subscribe(onTick);
    return () => {
      unsubscribeClock();
      unsubscribePanel();
    };
  },
};
