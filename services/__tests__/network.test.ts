import NetInfo from '@react-native-community/netinfo';
import { createNetInfoMonitor } from '../network';

it('turns off NetInfo’s reachability probe, which contacts a third party', () => {
  createNetInfoMonitor();
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
