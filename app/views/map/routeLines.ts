import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {getLocalStartTime} from '@tailspan/core/trips/gpx';
import {decodeRoute} from '@tailspan/core/trips/route';
import type {Trip} from '@tailspan/core/trips/trip';
import type {CatchSummary} from '../../database/catches/localCatch';
import type {MapPolyline} from '../../device/mapView';
import type {JournalFilter} from '../../store/journalFilter';
import {getBounds, hasOverlap, type WorldBounds} from './cameraGeometry';

const ROUTE_WIDTH = 4;
/** Bounds the number of vertices that the map has to draw. */
const MAX_DRAWN_ROUTE_COUNT = 40;

export interface TripRoute {
  id: string;
  segments: Coordinates[][];
  bounds: WorldBounds;
}

/** Selects trips with a route. Days apply to a trip's start. Species and search keep the trips of matchingCatches. */
export const filterTrips = (
  trips: Trip[],
  {fromDay, toDay, speciesCodes, searchText}: JournalFilter,
  matchingCatches: Pick<CatchSummary, 'tripId'>[],
): Trip[] => {
  const requiresCatch = speciesCodes.length > 0 || searchText.trim() !== '';
  const matchingTripIds = new Set(matchingCatches.map(({tripId}) => tripId));
  return trips.filter(trip => {
    const day = getLocalStartTime(trip).slice(0, 10);
    const isInRange = day >= (fromDay ?? day) && day <= (toDay ?? day);
    return (
      trip.route.length > 0 &&
      (matchingTripIds.has(trip.id) || (isInRange && !requiresCatch))
    );
  });
};

const routeCache = new WeakMap<Trip, TripRoute>();

export const getTripRoute = (trip: Trip): TripRoute => {
  let route = routeCache.get(trip);
  if (!route) {
    const segments = decodeRoute(trip.route);
    route = {id: trip.id, segments, bounds: getBounds(segments.flat())};
    routeCache.set(trip, route);
  }
  return route;
};

export const selectDrawnRoutes = (
  routes: TripRoute[],
  drawnBounds: WorldBounds,
): TripRoute[] =>
  routes
    .filter(({bounds}) => hasOverlap(bounds, drawnBounds))
    .slice(0, MAX_DRAWN_ROUTE_COUNT);

/** One line for each segment, so that nothing is drawn across a pause. */
export const createPolylines = (
  id: string,
  segments: Coordinates[][],
  color: string,
): MapPolyline[] =>
  segments
    .map((coordinates, index) => ({
      id: `${id}-${index}`,
      coordinates,
      color,
      width: ROUTE_WIDTH,
    }))
    .filter(({coordinates}) => coordinates.length > 1);
