import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { NativeSatelliteMap } from '../NativeSatelliteMap';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker' };
});

const REGION = { lat: 50, lon: -4, latSpan: 1, lonSpan: 1 };
const PANNED_REGION = { latitude: 51, longitude: -3, latitudeDelta: 2, longitudeDelta: 2 };
const MAP_PRESS = { nativeEvent: { action: 'press', coordinate: { latitude: 50, longitude: -4 } } };

const onPressMap = jest.fn();

function createMap(pinIds) {
  const pins = pinIds.map(id => ({ id, label: id, position: REGION }));
  return <NativeSatelliteMap region={REGION} pins={pins} onPressMap={onPressMap} />;
}

const getMap = () => screen.UNSAFE_getByType(MapView);
const getMarker = () => screen.UNSAFE_getByType(Marker);
const listMarkerTitles = () => screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.title);

beforeEach(() => {
  jest.useFakeTimers();
  onPressMap.mockClear();
});

afterEach(() => jest.restoreAllMocks());

describe('markers', () => {
  it('passes the label as the title, which screen readers announce', () => {
    render(createMap(['Pier']));
    expect(listMarkerTitles()).toEqual(['Pier']);
  });

  it('appends new markers', () => {
    render(createMap(['c']));
    screen.rerender(createMap(['b', 'c']));
    screen.rerender(createMap(['a', 'b', 'c']));
    expect(listMarkerTitles()).toEqual(['c', 'b', 'a']);
  });

  it('never reorders mounted markers', () => {
    render(createMap(['a', 'b', 'c']));
    screen.rerender(createMap(['c', 'a']));
    expect(listMarkerTitles()).toEqual(['a', 'c']);
  });

  it('appends a marker that was removed earlier', () => {
    render(createMap(['a', 'b']));
    screen.rerender(createMap(['b']));
    screen.rerender(createMap(['a', 'b']));
    expect(listMarkerTitles()).toEqual(['b', 'a']);
  });
});

describe('map presses', () => {
  beforeEach(() => {
    render(createMap(['a']));
  });

  it.each(['press', 'calloutPress'])('ignores the one that follows a marker’s %s', eventName => {
    fireEvent(getMarker(), eventName);
    fireEvent(getMap(), 'press', MAP_PRESS);
    expect(onPressMap).not.toHaveBeenCalled();
  });

  it('reports the one after the duplicate', () => {
    fireEvent(getMarker(), 'press');
    fireEvent(getMap(), 'press', MAP_PRESS);
    fireEvent(getMap(), 'press', MAP_PRESS);
    expect(onPressMap.mock.calls).toEqual([[{ lat: 50, lon: -4 }]]);
  });

  it('reports a later one if no duplicate arrived', () => {
    fireEvent(getMarker(), 'press');
    jest.advanceTimersByTime(2000);
    fireEvent(getMap(), 'press', MAP_PRESS);
    expect(onPressMap).toHaveBeenCalledTimes(1);
  });

  it('ignores none on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    fireEvent(getMarker(), 'press');
    fireEvent(getMap(), 'press', MAP_PRESS);
    expect(onPressMap).toHaveBeenCalledTimes(1);
  });
});

describe('reattachment on Android', () => {
  let firstInstance;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(createMap(['a']));
    firstInstance = getMap().instance;
    fireEvent(getMap(), 'mapReady');
    fireEvent(getMap(), 'regionChangeComplete', PANNED_REGION);
    fireEvent(getMap(), 'mapReady');
  });

  it('remounts the map', () => {
    expect(getMap().instance === firstInstance).toBe(false);
  });

  it('keeps the visible region', () => {
    fireEvent(getMap(), 'mapReady');
    expect(getMap().props.initialRegion).toEqual(PANNED_REGION);
    expect(getMap().instance.animateToRegion).not.toHaveBeenCalled();
  });

  it('does not remount again when the new map is ready', () => {
    const secondInstance = getMap().instance;
    fireEvent(getMap(), 'mapReady');
    expect(getMap().instance === secondInstance).toBe(true);
  });
});
