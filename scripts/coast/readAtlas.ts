import { feature as findCountry } from '@rapideditor/country-coder';
import type { MultiPolygon, Position as Coordinates } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Position } from '~/lib/geo';
import { interpolateLinear, roundTo } from '~/lib/math';

export interface CountryCoast {
  /** ISO 3166-1 alpha-2; `undefined` for land that has no code. */
  country: string | undefined;
  points: Position[];
}

type Atlas = Topology<{
  countries: GeometryCollection<{ name: string }>;
  land: GeometryCollection;
}>;

/** Straight beaches have few vertices, so longer segments get points in between. */
const MAX_SEGMENT_DEG = 0.02;

/** Natural Earth units without an ISO code, by the covered island whose fish they share. */
const ISLAND_BY_UNIT_NAME: Record<string, string> = {
  Akrotiri: 'CY',
  'Cyprus U.N. Buffer Zone': 'CY',
  Dhekelia: 'CY',
  'N. Cyprus': 'CY',
  'USNB Guantanamo Bay': 'CU',
};

function readAtlas(scale: '10m' | '110m'): Atlas {
  const atlasPath = require.resolve(`world-atlas/countries-${scale}.json`);
  return JSON.parse(readFileSync(atlasPath, 'utf8')) as Atlas;
}

function toPosition([lon = NaN, lat = NaN]: Coordinates): Position {
  return { lat, lon };
}

function densifyLine(line: Position[]): Position[] {
  return line.flatMap((start, index) => {
    const end = line[index + 1];
    if (!end || Math.abs(end.lon - start.lon) > 180) return [start];
    const lengthDeg = Math.hypot(end.lon - start.lon, end.lat - start.lat);
    const stepCount = Math.ceil(lengthDeg / MAX_SEGMENT_DEG);
    return Array.from({ length: stepCount }, (_, step) => ({
      lat: interpolateLinear(start.lat, end.lat, step / stepCount),
      lon: interpolateLinear(start.lon, end.lon, step / stepCount),
    }));
  });
}

/** Each country's coast: the arcs of its outline that it shares with no other country. */
export function readCoasts(): CountryCoast[] {
  const atlas = readAtlas('10m');
  const { countries } = atlas.objects;
  return countries.geometries.map(unit => {
    const { name } = unit.properties as { name: string };
    const coast = mesh(atlas, countries, (first, second) => first === unit && second === unit);
    return {
      country: unit.id ? findCountry(unit.id)?.properties.iso1A2 : ISLAND_BY_UNIT_NAME[name],
      points: coast.coordinates.flatMap(line => densifyLine(line.map(toPosition))),
    };
  });
}

/** Continues a ring that crosses the antimeridian past 180°, as a planar polygon test needs. */
function unwrapRing(ring: Position[]): Position[] {
  const crossesAntimeridian = ring.some(
    (point, index) => Math.abs(point.lon - (ring[index + 1] ?? point).lon) > 180,
  );
  if (!crossesAntimeridian) return ring;
  return ring.map(({ lat, lon }) => ({ lat, lon: lon < -90 ? lon + 360 : lon }));
}

/** A coarse outline, which only has to tell land from sea 40 km or more from the coast. */
export function readLand(): MultiPolygon {
  const atlas = readAtlas('110m');
  const polygons = feature(atlas, atlas.objects.land).features.flatMap(
    ({ geometry }) => (geometry as MultiPolygon).coordinates,
  );
  const coordinates = polygons.map(rings =>
    rings.map(ring =>
      unwrapRing(ring.map(toPosition)).map(({ lat, lon }) => [roundTo(lon, 1), roundTo(lat, 1)]),
    ),
  );
  return { type: 'MultiPolygon', coordinates };
}
