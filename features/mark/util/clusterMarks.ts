import Supercluster from 'supercluster';
import { RADIANS_PER_DEGREE, type Position } from '~/lib/geo';
import { clamp } from '~/lib/math';
import type { MapRegion } from '~/services/map';
import type { Mark } from '../model/mark';

export interface MarkCluster {
  /** Unique within `zoom`. */
  id: number;
  zoom: number;
  position: Position;
  markCount: number;
}

/** The width of the world at zoom 0, in points. */
const WORLD_WIDTH = 256;
const CLUSTER_RADIUS = 52;
/** Marks still together at this zoom are within about 30 m, and are listed instead. */
const MAX_ZOOM = 18;

type ZoomIndex = Supercluster<{ mark: Mark }, object>;

function createZoomIndex(marks: readonly Mark[], zoom: number): ZoomIndex {
  const options = { extent: WORLD_WIDTH, radius: CLUSTER_RADIUS, minZoom: zoom, maxZoom: zoom };
  return new Supercluster<{ mark: Mark }, object>(options).load(
    marks.map(mark => ({
      type: 'Feature',
      properties: { mark },
      geometry: { type: 'Point', coordinates: [mark.lon, mark.lat] },
    })),
  );
}

/** The lowest zoom from `minZoom` at which `marks` are not one cluster; `null` if there is none. */
function findSeparationZoom(marks: readonly Mark[], minZoom: number): number | null {
  for (let zoom = minZoom; zoom <= MAX_ZOOM; zoom += 1) {
    const features = createZoomIndex(marks, zoom).getClusters([-180, -90, 180, 90], zoom);
    if (features.length > 1) return zoom;
  }
  return null;
}

/** Groups marks whose pins would overlap, so that a map never holds more than a screenful. */
export function createClusterIndex(marks: readonly Mark[]) {
  const indexesByZoom = new Map<number, ZoomIndex>();

  /** Each zoom is indexed on first use, because indexing them all blocks JavaScript. */
  function getZoomIndex(zoom: number): ZoomIndex {
    const index = indexesByZoom.get(zoom) ?? createZoomIndex(marks, zoom);
    indexesByZoom.set(zoom, index);
    return index;
  }

  function queryRegion({ lat, lon, latSpan, lonSpan }: MapRegion, mapWidth: number) {
    const exactZoom = Math.log2((360 / lonSpan) * (mapWidth / WORLD_WIDTH));
    const zoom = clamp(Math.round(exactZoom), 0, MAX_ZOOM);
    // Half a screen of margin on each side has pins ready for a pan.
    const features = getZoomIndex(zoom).getClusters(
      [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan],
      zoom,
    );
    const singleMarks: Mark[] = [];
    const clusters: MarkCluster[] = [];
    for (const { properties, geometry } of features) {
      if ('mark' in properties) {
        singleMarks.push(properties.mark);
      } else {
        const [clusterLon = 0, clusterLat = 0] = geometry.coordinates;
        const position = { lat: clusterLat, lon: clusterLon };
        clusters.push({
          id: properties.cluster_id,
          zoom,
          position,
          markCount: properties.point_count,
        });
      }
    }
    return { singleMarks, clusters };
  }

  /** The region in which `cluster` separates; `null` if it does not at any zoom. */
  function getExpansionRegion(cluster: MarkCluster, mapWidth: number): MapRegion | null {
    const zoom = findSeparationZoom(listClusterMarks(cluster), cluster.zoom + 1);
    if (zoom === null) return null;
    const { position } = cluster;
    const lonSpan = (360 / 2 ** zoom) * (mapWidth / WORLD_WIDTH);
    // A wide, shallow region, so that its width sets the zoom on a map of any shape.
    const latSpan = (lonSpan * Math.cos(position.lat * RADIANS_PER_DEGREE)) / 4;
    return { ...position, latSpan, lonSpan };
  }

  function listClusterMarks({ id, zoom }: MarkCluster): Mark[] {
    return getZoomIndex(zoom)
      .getLeaves(id, Infinity)
      .map(leaf => leaf.properties.mark);
  }

  return { queryRegion, getExpansionRegion, listClusterMarks };
}
