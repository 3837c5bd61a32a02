import './mockNativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { AppState, Dimensions } from 'react-native';
import { answerRequest } from '~/test/answerRequest';
import { PIER } from '~/test/marks';
import { serializeTables } from '~/test/serializeTables';

const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

const FRIDAY_EVENING = Date.parse('2027-01-08T22:10Z');

/** Longer than a list's viewability delay and the drawer's animation. */
const SETTLE_MS = 500;

global.fetch = answerRequest;
jest.requireActual('~/index');
const [[RootComponent]] = registerRootComponent.mock.calls;

const measuredViews = new WeakSet();

/** Runs timers, and gives each new view that measures itself the window's size, until none is left. */
export async function settleApp() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  const views = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
  if (views.length === 0) return;

  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  await act(async () => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout({ nativeEvent: { layout }, persist() {} });
      view.props.onContentSizeChange?.(layout.width, layout.height);
    }
  });
  await settleApp();
}

/** Starts the shipped entry on a Friday at 22:10, with `tables` in storage. */
export async function launchApp(tables = {}, windowSize = PHONE_SIZE) {
  jest.useFakeTimers({ now: FRIDAY_EVENING });
  jest.clearAllMocks();
  Dimensions.set({ window: { scale: 3, fontScale: 1, ...windowSize } });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(await serializeTables({ marks: [PIER], ...tables })));
  render(<RootComponent />);
  await settleApp();
}

export async function pressElement(element) {
  fireEvent.press(element);
  // The action runs a frame after the press, and `act` renders nothing until it returns.
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  await settleApp();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function openSection(name) {
  await pressButton('Open menu');
  // The drawer unhides itself through animated props, which do not reach Jest's tree.
  const sidebar = within(screen.UNSAFE_getByProps({ role: 'navigation' }));
  await pressElement(sidebar.getByText(name, { includeHiddenElements: true }));
}

export async function resumeAppAt(isoInstant) {
  jest.setSystemTime(Date.parse(isoInstant));
  act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
  await settleApp();
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
