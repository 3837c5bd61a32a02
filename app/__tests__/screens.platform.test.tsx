import './mockNativeModules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform, ScrollView } from 'react-native';
import { marksTable, removeMarks } from '~/features/mark';
import { HOUR_WIDTH } from '~/features/timeline/model/layout';
import { createTestWindow } from '~/test/fishingWindows';
import { createTestMark, PIER } from '~/test/marks';
import {
  getHeading,
  launchApp,
  openSection,
  pressButton,
  pressElement,
  resumeAppAt,
  settleApp,
  TABLET_SIZE,
  typeText,
} from './appDriver';

const PLUS = { settings: [{ plus: true }] };
const PLUS_WITH_WINDOW = { ...PLUS, 'fishing-windows': [createTestWindow('06:00', '10:00')] };

it('loads the modules of the project’s platform', () => {
  expect(Platform.OS).toBe(global.EXPECTED_PLATFORM);
});

describe('marks', () => {
  it('asks for a first mark on a fresh install', async () => {
    await launchApp({ marks: [] });
    expect(getHeading('Add your first mark')).toBeOnTheScreen();
  });

  it('lists a saved mark with its tide station', async () => {
    await launchApp();
    expect(await screen.findByText(/Shore · Test Harbour/)).toBeOnTheScreen();
  });

  it('adds a mark from typed coordinates', async () => {
    await launchApp({ marks: [] });
    await pressButton('Add mark');
    await typeText('Coordinates', '50.6, -2.5');
    await typeText('Name', 'Chesil');
    await pressButton('Save');
    expect(screen.getByLabelText('Options for Chesil')).toBeOnTheScreen();
  });

  it('renames a mark', async () => {
    await launchApp();
    await pressButton('Options for Pier');
    await pressButton('Edit');
    await typeText('Name', 'Old Pier');
    await pressButton('Save');
    expect(screen.getByLabelText('Options for Old Pier')).toBeOnTheScreen();
  });

  it('shows the card of a pin on the map', async () => {
    await launchApp();
    await pressButton('Map of marks');
    await pressElement(screen.getByLabelText('Pier'));
    expect(screen.getByLabelText('Options for Pier')).toBeOnTheScreen();
  });

  it('lists the next tides in a tablet’s sidebar', async () => {
    await launchApp({}, TABLET_SIZE);
    expect(await screen.findByText(/^[HL]W \d\d:\d\d/)).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Pier');
  });

  it('opens at the current hour', () => {
    expect(screen.getByText('Fri 22:00')).toBeOnTheScreen();
  });

  it('lets a screen reader step to the next hour', () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByText('Fri 23:00')).toBeOnTheScreen();
  });

  it('reads the current hour on a return after midnight', async () => {
    await resumeAppAt('2027-01-09T06:10Z');
    expect(screen.getByText('Sat 06:00')).toBeOnTheScreen();
  });

  it('starts no animated scroll on a return after midnight', async () => {
    const { scrollTo } = ScrollView.prototype;
    scrollTo.mockClear();
    await resumeAppAt('2027-01-09T06:10Z');
    const timelineScrolls = scrollTo.mock.calls.filter(([{ x }]) => x > 0);
    expect(timelineScrolls.at(-1)).toEqual([{ x: 6 * HOUR_WIDTH, animated: false }]);
    expect(timelineScrolls).not.toContainEqual([expect.objectContaining({ animated: true })]);
  });

  it('names the species that was picked by a search', async () => {
    await pressButton('Pick a species');
    await typeText('Search species', 'Conger conger');
    await pressButton(/Conger conger/);
    expect(screen.getByRole('button', { name: 'European conger' })).toBeOnTheScreen();
  });

  it('shows the removed-mark screen once its mark is removed', async () => {
    await act(() => removeMarks([PIER.id]));
    await settleApp();
    expect(getHeading('This mark has been removed')).toBeOnTheScreen();
  });

  it('keeps the name hidden when the shared day changes in the same frame', async () => {
    await pressButton('Share');
    fireEvent.press(screen.getByRole('button', { name: 'Later day' }));
    await pressElement(screen.getByRole('switch', { name: 'Hide mark name' }));
    expect(screen.getByRole('switch', { name: 'Hide mark name' })).toBeChecked();
  });

  it('keeps the name hidden when Share is opened again', async () => {
    await pressButton('Share');
    await pressElement(screen.getByRole('switch', { name: 'Hide mark name' }));
    await pressButton('Close');
    await pressButton('Share');
    expect(screen.getByRole('switch', { name: 'Hide mark name' })).toBeChecked();
  });

  it('shares the day as a PNG file', async () => {
    await pressButton('Share');
    await pressButton('Share picture');
    const [[uri]] = jest.requireMock('expo-sharing').shareAsync.mock.calls;
    const bytes = await new File(uri).bytes();
    expect(String.fromCharCode(...bytes.slice(1, 4))).toBe('PNG');
  });
});

describe('planner', () => {
  it('leads from the free tier’s lock to the platform’s own price', async () => {
    await launchApp({ marks: [] });
    await openSection('Planner');
    await pressButton('Upgrade to Plus');
    const price = Platform.select({ ios: '£2.99', android: '£2.49' });
    expect(screen.getByText(new RegExp(`^${price}`))).toBeOnTheScreen();
  });

  it('lists matches once the first window is saved', async () => {
    await launchApp(PLUS);
    await openSection('Planner');
    await pressButton('Dawn before work');
    await pressButton('Save window');
    expect(await screen.findAllByLabelText(/^Add to calendar/)).toHaveLength(10);
  });
});

describe('Compare marks', () => {
  beforeEach(async () => {
    await launchApp({ ...PLUS_WITH_WINDOW, marks: [PIER, createTestMark('Point', 51.4, -3.2)] });
    await openSection('Planner');
    await pressButton('Compare marks');
  });

  it('lists the saved marks by distance', () => {
    expect(screen.getByLabelText('Compared marks')).toHaveTextContent(/Pier.*Point.*11 km/s);
  });

  it('keeps both of two marks chosen in the same frame', async () => {
    await pressButton(/^Choose marks/);
    const [firstRow, secondRow] = screen.getAllByRole('checkbox');
    fireEvent.press(firstRow);
    await pressElement(secondRow);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('names the marks’ time zone once the phone is in another', async () => {
    const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-630);
    await resumeAppAt('2027-01-08T22:10:30Z');
    const zoneNotes = screen.queryAllByText(/Times in London/);
    getOffset.mockRestore();
    expect(zoneNotes).toHaveLength(2);
  });
});

describe('species', () => {
  it('opens a fish found by its name', async () => {
    await launchApp();
    await openSection('Species');
    await typeText('Search species', 'Dicentrarchus labrax');
    await pressButton(/Dicentrarchus labrax/);
    expect(getHeading('How to catch it')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  beforeEach(async () => {
    await launchApp({ marks: [] });
    await openSection('Settings');
  });

  it('shows the build’s version', () => {
    expect(screen.getByText('Youngflood 1.2.3')).toBeOnTheScreen();
  });

  it('opens the coverage list', async () => {
    await pressButton('Coverage list');
    expect(screen.getByText('Countries and territories')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('leads to a screen that restarts the app', async () => {
    await launchApp();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    act(() => marksTable.useStore.setState({ rows: null }));
    await settleApp();
    marksTable.useStore.setState({ rows: [PIER] });
    await pressButton('Start again');
    expect(screen.getByLabelText('Options for Pier')).toBeOnTheScreen();
  });
});
