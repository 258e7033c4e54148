import {MAX_MAP_ZOOM} from '../../device/mapView';
import {getDrawnBounds} from './cameraGeometry';
import {createClusterIndex, queryClusters} from './catchClusters';

const queryAtZoom = (zoom: number, positions: any[]): any[] =>
  queryClusters(
    createClusterIndex(positions),
    getDrawnBounds({center: positions[0], zoom}, {width: 360, height: 500}),
    zoom,
  );

const spot = {lat: 45, lon: -111};
const nearbySpot = {lat: 45.002, lon: -111};

test('nearby catches form a cluster when zoomed out', () => {
  expect(queryAtZoom(10, [spot, nearbySpot])).toMatchObject([{count: 2}]);
});

test('a cluster splits at its expansion zoom', () => {
  const [cluster] = queryAtZoom(10, [spot, nearbySpot]);

  expect(queryAtZoom(cluster.getExpansionZoom(), [spot, nearbySpot])).toEqual([
    spot,
    nearbySpot,
  ]);
});

test('catches from one spot split at no zoom of the map', () => {
  expect(queryAtZoom(10, [spot, spot])[0].getExpansionZoom()).toBeGreaterThan(
    MAX_MAP_ZOOM,
  );
});

test('a catch far outside the view is left out', () => {
  expect(queryAtZoom(10, [spot, {lat: 45, lon: -100}])).toEqual([spot]);
});

test('a view across the antimeridian has the catches of both sides', () => {
  expect(
    queryAtZoom(9, [
      {lat: -17, lon: 179.8},
      {lat: -17, lon: -179.8},
    ]),
  ).toHaveLength(2);
});

test('a view wider than the world has every catch', () => {
  expect(
    queryAtZoom(1, [spot, {lat: -35, lon: 69}, {lat: 60, lon: 10}]),
  ).toHaveLength(3);
});
