import {randomUUID} from 'node:crypto';
import type {TestAngler} from '../testAngler';
import {
  listExampleRequests,
  type PrivateValues,
  type RouteRequest,
} from './exampleRequests';
import type {Route} from './listRoutes';
import {sendRouteRequest} from './sendRouteRequest';

// A record can depend on one that a later route creates.
const PASS_COUNT = 2;

export interface PopulatedAccount {
  angler: TestAngler;
  /** The angler's id and those of the records that were created. */
  ids: string[];
  /** A request that got a 2xx, for each route where one was found. */
  acceptedRequests: Map<Route, RouteRequest>;
}

/** Fills an account by calling each route with example requests until one is accepted. */
export const populateAccount = async (
  angler: TestAngler,
  routes: Route[],
  values: PrivateValues,
): Promise<PopulatedAccount> => {
  const ids = new Set([angler.id]);
  const acceptedRequests = new Map<Route, RouteRequest>();

  const findAcceptedRequest = async (route: Route) => {
    for (const request of listExampleRequests(
      route,
      [randomUUID(), ...ids],
      values,
    )) {
      const {status, data} = await sendRouteRequest(angler.api, route, request);
      if (status < 300) {
        acceptedRequests.set(route, request);
        const exchange = JSON.stringify(request) + data;
        for (const [, id] of exchange.matchAll(/"id":"([\da-f-]{36})"/g)) {
          ids.add(id);
        }
        return;
      }
    }
  };

  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    for (const route of routes) {
      if (route.method !== 'DELETE' && !acceptedRequests.has(route)) {
        await findAcceptedRequest(route);
      }
    }
  }
  return {angler, ids: [...ids], acceptedRequests};
};
