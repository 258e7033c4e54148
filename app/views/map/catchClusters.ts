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

export type ClusterIndex = Supercluster<{fish: LocatedCatch}, object>;

export const hasLocation = <TCatch extends Pick<CatchSummary, 'lat' | 'lon'>>(
  fish: TCatch,
): fish is TCatch & Coordinates => fish.lat !== null && fish.lon !== null;

export const createClusterIndex = (catches: LocatedCatch[]): ClusterIndex =>
  new Supercluster<{fish: LocatedCatch}, object>({
    radius: CLUSTER_RADIUS,
    extent: WORLD_SIZE_AT_ZOOM_0,
    maxZoom: MAX_MAP_ZOOM,
  }).load(
    catches.map(fish => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [fish.lon, fish.lat]},
      properties: {fish},
    })),
  );

export const queryClusters = (
  index: ClusterIndex,
  bounds: WorldBounds,
  zoom: number,
): (CatchCluster | LocatedCatch)[] => {
  const [southWest, northEast] = getCorners(bounds);
  const [west, east] =
    bounds.width < 1 ? [southWest.lon, northEast.lon] : [-180, 180];

  return index
    .getClusters(
      [west, southWest.lat, east, northEast.lat],
      zoom + ZOOM_TOLERANCE,
    )
    .map(
      ({
        geometry: {
          coordinates: [lon, lat],
        },
        properties,
      }) =>
        'fish' in properties
          ? properties.fish
          : {
              id: properties.cluster_id,
              coordinates: {lat, lon},
              count: properties.point_count,
              getExpansionZoom: () =>
                index.getClusterExpansionZoom(properties.cluster_id),
              listCatches: () =>
                index
                  .getLeaves(properties.cluster_id, Infinity)
                  .map(leaf => leaf.properties.fish),
            },
    );
};
