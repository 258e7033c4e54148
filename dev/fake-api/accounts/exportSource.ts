import type {Readable} from 'node:stream';
import type {Catch} from '@tailspan/core/catches/catch';
import type {Trip, TripPoints} from '@tailspan/core/trips/trip';
import axios from 'axios';
import type {Request} from 'express';
import type {
  ExportedCatch,
  ExportSource,
} from '../../../server/accounts/export/exportSource';
import {LOOPBACK_HOST} from '../../server/listen';
import type {FakeStore} from '../fakeStore';

/** Files and trip points are private to their routes, so they are read through those. */
export const createExportSource = (
  store: FakeStore,
  request: Request,
): ExportSource => {
  const account = store.authenticate(request);
  const api = axios.create({
    baseURL: `http://${LOOPBACK_HOST}:${request.socket.localPort}`,
    headers: {Authorization: request.headers.authorization},
    proxy: false,
  });

  const openUrl = async (url: string) =>
    (await api.get<Readable>(new URL(url).pathname, {responseType: 'stream'}))
      .data;

  const toExportedCatch = ({media, ...fields}: Catch): ExportedCatch => ({
    ...fields,
    species: store.findSpecies(fields.speciesCode ?? ''),
    mediaContentType: fields.mediaType === 'photo' ? 'image/jpeg' : 'video/mp4',
    openMedia: async variant => media && openUrl(media[`${variant}Url`]),
  });

  return {
    account,
    products: store.listRecords(account.id, 'product'),

    async *readCatches() {
      yield* store
        .listRecords<Catch>(account.id, 'catch')
        .sort(
          (left, right) =>
            Date.parse(left.capturedAt) - Date.parse(right.capturedAt),
        )
        .map(toExportedCatch);
    },

    async *readTrips() {
      for (const trip of store.listRecords<Trip>(account.id, 'trip')) {
        const {data} = await api.get<TripPoints>(`/trips/${trip.id}/points`);
        yield {...trip, points: data.points};
      }
    },
  };
};
