import {idSchema} from '@tailspan/core/api/fields';
import {pageQuerySchema} from '@tailspan/core/api/paging';
import {parseInput} from '@tailspan/core/api/parseInput';
import type {Catch} from '@tailspan/core/catches/catch';
import type {Trip, TripPoint} from '@tailspan/core/trips/trip';
import {
  batchIndexSchema,
  pointBatchSchema,
  tripUploadSchema,
} from '@tailspan/core/trips/tripSchemas';
import type {Request} from 'express';
import {putCatch} from '../catchRecords';
import {FakeApiError} from '../fakeApiError';
import type {RegisterRoutes} from '../fakeStore';
import {sliceTimePage} from '../sliceTimePage';

export const registerTripRoutes: RegisterRoutes = (router, store) => {
  const pointBatches = new WeakMap<Trip, TripPoint[][]>();

  const parseRequest = (request: Request) => {
    const accountId = store.authenticate(request).id;
    const id = parseInput(idSchema, request.params.id);
    return {accountId, id, trip: store.findRecord<Trip>(accountId, 'trip', id)};
  };

  const getOwnTrip = (request: Request): Trip => {
    const {trip} = parseRequest(request);
    if (!trip) {
      throw new FakeApiError(404, 'not_found');
    }
    return trip;
  };

  router.get('/trips', (request, response) => {
    const account = store.authenticate(request);
    const query = parseInput(pageQuerySchema, {...request.query});
    const trips = store.listRecords<Trip>(account.id, 'trip');
    response.json(sliceTimePage(trips, 'startedAt', query));
  });

  router.get('/trips/:id', (request, response) => {
    response.json(getOwnTrip(request));
  });

  router.put('/trips/:id', (request, response) => {
    const {accountId, id, trip} = parseRequest(request);
    const upload = parseInput(tripUploadSchema, request.body);
    if (trip === undefined) {
      store.putRecord(accountId, 'trip', id, {
        ...upload,
        id,
        startedAt: new Date(upload.startedAt).toISOString(),
        endedAt: new Date(upload.endedAt).toISOString(),
      } satisfies Trip);
    }
    response.json(getOwnTrip(request));
  });

  router.delete('/trips/:id', (request, response) => {
    const {accountId, id} = parseRequest(request);
    store.putRecord(accountId, 'trip', id, null);
    store
      .listRecords<Catch>(accountId, 'catch')
      .filter(({tripId}) => tripId === id)
      .forEach(fish => putCatch(store, accountId, {...fish, tripId: null}));
    response.status(204).end();
  });

  router.get('/trips/:id/points', (request, response) => {
    response.json({
      points: pointBatches.get(getOwnTrip(request))?.flat() ?? [],
    });
  });

  router.put('/trips/:id/points/:batchIndex', (request, response) => {
    const trip = getOwnTrip(request);
    const batchIndex = parseInput(batchIndexSchema, request.params.batchIndex);
    const batches = pointBatches.get(trip) ?? [];
    batches[batchIndex] = parseInput(pointBatchSchema, request.body).points;
    pointBatches.set(trip, batches);
    response.status(204).end();
  });
};
