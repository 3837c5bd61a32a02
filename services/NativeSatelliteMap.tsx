import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Position } from '~/lib/geo';
import type { MapPin, MapRegion, SatelliteMapProps } from './map';
import { useAppendOnlyOrder } from './nativeMap/useAppendOnlyOrder';
import { useMapPressFilter } from './nativeMap/useMapPressFilter';
import { useRemountOnReattach } from './nativeMap/useRemountOnReattach';

const MOVE_DURATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lonSpan };
}

function fromNativeRegion(region: Region): MapRegion {
  // Android subtracts west from east, which is negative across the date line.
  const lonSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { ...fromLatLng(region), latSpan: region.latitudeDelta, lonSpan };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeSatelliteMap({
  region,
  pins,
  onPressMap,
  onDragPin,
  onRegionChange,
}: SatelliteMapProps) {
  const mapRef = useRef<MapView>(null);
  const { mapKey, initialRegion, recordMapReady, recordVisibleRegion } = useRemountOnReattach(
    toNativeRegion(region),
  );
  const { recordPinPress, consumePinPress } = useMapPressFilter();
  const orderedPins = useAppendOnlyOrder(pins);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toNativeRegion(region), durationMs);
  }, [isReady, region, durationMs]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action === 'marker-press' || consumePinPress()) return;
    onPressMap?.(fromLatLng(nativeEvent.coordinate));
  }

  function handlePinPress(pin: MapPin) {
    recordPinPress();
    pin.onPress?.();
  }

  function handleMapReady() {
    recordMapReady();
    setIsReady(true);
  }

  function handleRegionChange(nativeRegion: Region) {
    const visibleRegion = fromNativeRegion(nativeRegion);
    recordVisibleRegion(toNativeRegion(visibleRegion));
    onRegionChange?.(visibleRegion);
  }

  return (
    <MapView
      key={mapKey}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType='hybrid'
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onPress={handlePress}
      onPoiClick={event => onPressMap?.(fromLatLng(event.nativeEvent.coordinate))}
      onRegionChangeComplete={handleRegionChange}
    >
      {orderedPins.map(pin => (
        <Marker
          key={pin.id}
          // Screen readers announce `title`; `accessibilityLabel` does not reach the native marker.
          title={pin.label}
          coordinate={toLatLng(pin.position)}
          anchor={pin.content && CENTER_ANCHOR}
          draggable={onDragPin !== undefined}
          stopPropagation
          onPress={() => handlePinPress(pin)}
          onCalloutPress={() => handlePinPress(pin)}
          onDragEnd={event => onDragPin?.(fromLatLng(event.nativeEvent.coordinate))}
        >
          {pin.content}
        </Marker>
      ))}
    </MapView>
  );
}
