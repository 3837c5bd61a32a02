import type { Size } from '~/hooks/useLayoutSize';
import { normalizeDegrees, RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import { clamp } from '~/lib/math';
import type { MapRegion } from '~/services/map';

export interface Point {
  x: number;
  y: number;
}

/** The view's centre on the Web Mercator unit square, and that square's side in pixels. */
export interface Camera extends Point {
  scale: number;
}

const MAX_LATITUDE = 85.0511;
const MIN_SCALE = 2 ** 8;
const MAX_SCALE = 2 ** 27;

export function projectPosition({ lat, lon }: Position): Point {
  const latitude = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function toPixel(camera: Camera, size: Size, position: Position): Point {
  const { x, y } = projectPosition(position);
  const nearestOffsetX = x - camera.x - Math.round(x - camera.x);
  return {
    x: nearestOffsetX * camera.scale + size.width / 2,
    y: (y - camera.y) * camera.scale + size.height / 2,
  };
}

export function fromPixel(camera: Camera, size: Size, pixel: Point): Position {
  const x = camera.x + (pixel.x - size.width / 2) / camera.scale;
  const y = camera.y + (pixel.y - size.height / 2) / camera.scale;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: normalizeDegrees(x * 360) - 180,
  };
}

export function fitCamera({ lat, lon, latSpan, lonSpan }: MapRegion, size: Size): Camera {
  const north = projectPosition({ lat: lat + latSpan / 2, lon });
  const south = projectPosition({ lat: lat - latSpan / 2, lon });
  const scale = Math.min((size.width * 360) / lonSpan, size.height / (south.y - north.y));
  return { x: north.x, y: (north.y + south.y) / 2, scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const north = fromPixel(camera, size, { x: size.width / 2, y: 0 });
  const south = fromPixel(camera, size, { x: size.width / 2, y: size.height });
  return {
    lat: (north.lat + south.lat) / 2,
    lon: north.lon,
    latSpan: north.lat - south.lat,
    lonSpan: (360 * size.width) / camera.scale,
  };
}

export function panCamera({ x, y, scale }: Camera, offset: Point): Camera {
  return { x: x - offset.x / scale, y: clamp(y - offset.y / scale, 0, 1), scale };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) };
}
