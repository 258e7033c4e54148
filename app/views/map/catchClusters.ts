import type {Coordinates} from '@tailspan/core/trips/coordinates';
import Supercluster from 'supercluster';
import type {CatchSummary} from '../../database/catches/localCatch';
import {MAX_MAP_ZOOM} from '../../device/mapView';
import {getCorners, type WorldBounds} from './cameraGeometry';
import {WORLD_SIZE_AT_ZOOM_0} from './mercator';

const CLUSTER_RADIUS = 52;
/** A native map can report 13.999 after a move to zoom 14. */
const ZOOM_TOLERANCE = 0.01;

export type LocatedCatch = CatchSummary & Coordinates;

export interface CatchCluster {
  id: number;
  coordinates: Coordinates;
  count: number;
  /** The zoom at which it splits; above MAX_MAP_ZOOM for catches from one spot. */
  getExpansionZoom: () => number;
  listCatches: () => LocatedCatch[];
}

type ClusterLevel = Supercluster<{fish: LocatedCatch}, object>;

interface ClusterIndex {
  catches: LocatedCatch[];
  /** Built on first use, because building all of them delays the Map's opening. */
  levelsByZoom: Map<number, ClusterLevel>;
}

export const hasLocation = <TCatch extends Pick<CatchSummary, 'lat' | 'lon'>>(
  fish: TCatch,
): fish is TCatch & Coordinates => fish.lat !== null && fish.lon !== null;

export const createClusterIndex = (catches: LocatedCatch[]): ClusterIndex => ({
  catches,
  levelsByZoom: new Map(),
});

const createLevel = (catches: LocatedCatch[], zoom: number): ClusterLevel =>
  new Supercluster<{fish: LocatedCatch}, object>({
    radius: CLUSTER_RADIUS,
    extent: WORLD_SIZE_AT_ZOOM_0,
    minZoom: zoom,
    maxZoom: zoom,
  }).load(
    catches.map(fish => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [fish.lon, fish.lat]},
      properties: {fish},
    })),
  );

const getLevel = ({catches, levelsByZoom}: ClusterIndex, zoom: number) => {
  const level = levelsByZoom.get(zoom) ?? createLevel(catches, zoom);
  levelsByZoom.set(zoom, level);
  return level;
};

const isSingleCluster = (catches: LocatedCatch[], zoom: number): boolean =>
  createLevel(catches, zoom).getClusters([-180, -90, 180, 90], zoom).length ===
  1;

const findExpansionZoom = (catches: LocatedCatch[], clusterZoom: number) => {
  let zoom = clusterZoom + 1;
  while (zoom <= MAX_MAP_ZOOM && isSingleCluster(catches, zoom)) {
    zoom++;
  }
  return zoom;
};

const describeCluster = (
  level: ClusterLevel,
  zoom: number,
  {cluster_id: id, point_count: count}: Supercluster.ClusterProperties,
  [lon, lat]: number[],
): CatchCluster => {
  const listCatches = () =>
    level.getLeaves(id, Infinity).map(leaf => leaf.properties.fish);
  return {
    id,
    coordinates: {lat, lon},
    count,
    getExpansionZoom: () => findExpansionZoom(listCatches(), zoom),
    listCatches,
  };
};

export const queryClusters = (
  index: ClusterIndex,
  bounds: WorldBounds,
  cameraZoom: number,
): (CatchCluster | LocatedCatch)[] => {
  // A map has no width before its first layout.
  if (bounds.width === 0) {
    return [];
  }
  const zoom = Math.floor(cameraZoom + ZOOM_TOLERANCE);
  const level = getLevel(index, zoom);
  const [southWest, northEast] = getCorners(bounds);
  const [west, east] =
    bounds.width < 1 ? [southWest.lon, northEast.lon] : [-180, 180];

  return level
    .getClusters([west, southWest.lat, east, northEast.lat], zoom)
    .map(({geometry, properties}) =>
      'fish' in properties
        ? properties.fish
        : describeCluster(level, zoom, properties, geometry.coordinates),
    );
};
