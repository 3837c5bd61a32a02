import Supercluster from 'supercluster';
import { RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import type { MapRegion } from '~/services/map';
import type { Mark } from '../model/mark';

export interface MarkCluster {
  id: number;
  position: Position;
  markCount: number;
}

/** The width of the world at zoom 0, in points. */
const WORLD_WIDTH = 256;
const CLUSTER_RADIUS = 52;
/** Marks still together at this zoom are within about 30 m, and are listed instead. */
const MAX_ZOOM = 18;

/** Groups marks whose pins would overlap, so that a map never holds more than a screenful. */
export function createClusterIndex(marks: readonly Mark[]) {
  const index = new Supercluster<{ mark: Mark }, object>({
    extent: WORLD_WIDTH,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    marks.map(mark => ({
      type: 'Feature',
      properties: { mark },
      geometry: { type: 'Point', coordinates: [mark.lon, mark.lat] },
    })),
  );

  function queryRegion({ lat, lon, latSpan, lonSpan }: MapRegion, mapWidth: number) {
    const zoom = Math.round(Math.log2((360 / lonSpan) * (mapWidth / WORLD_WIDTH)));
    // Half a screen of margin on each side has pins ready for a pan.
    const features = index.getClusters(
      [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan],
      Math.min(zoom, MAX_ZOOM),
    );
    const singleMarks: Mark[] = [];
    const clusters: MarkCluster[] = [];
    for (const { properties, geometry } of features) {
      if ('mark' in properties) {
        singleMarks.push(properties.mark);
      } else {
        const [clusterLon = 0, clusterLat = 0] = geometry.coordinates;
        const position = { lat: clusterLat, lon: clusterLon };
        clusters.push({ id: properties.cluster_id, position, markCount: properties.point_count });
      }
    }
    return { singleMarks, clusters };
  }

  /** The region in which `cluster` separates; `null` if it does not at any zoom. */
  function getExpansionRegion({ id, position }: MarkCluster, mapWidth: number): MapRegion | null {
    const zoom = index.getClusterExpansionZoom(id);
    if (zoom > MAX_ZOOM) return null;
    const lonSpan = (360 / 2 ** zoom) * (mapWidth / WORLD_WIDTH);
    // A wide, shallow region, so that its width sets the zoom on a map of any shape.
    const latSpan = (lonSpan * Math.cos(position.lat * RADIANS_PER_DEGREE)) / 4;
    return { ...position, latSpan, lonSpan };
  }

  function listClusterMarks({ id }: MarkCluster): Mark[] {
    return index.getLeaves(id, Infinity).map(leaf => leaf.properties.mark);
  }

  return { queryRegion, getExpansionRegion, listClusterMarks };
}
