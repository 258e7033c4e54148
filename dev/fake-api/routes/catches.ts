import {idSchema} from '@tailspan/core/api/fields';
import {pageQuerySchema} from '@tailspan/core/api/paging';
import {parseInput} from '@tailspan/core/api/parseInput';
import type {Catch, CatchErrorCode} from '@tailspan/core/catches/catch';
import {getEditedFields} from '@tailspan/core/catches/catchRules';
import {catchEditSchema} from '@tailspan/core/catches/catchSchemas';
import {CANNED_WEATHER, getAutomaticWeather} from '../cannedResults';
import {getOwnCatch, putCatch} from '../catchRecords';
import {FakeApiError} from '../fakeApiError';
import type {RegisterRoutes} from '../fakeStore';
import {sliceTimePage} from '../sliceTimePage';

export const registerCatchRoutes: RegisterRoutes = (router, store) => {
  router.get('/catches', (request, response) => {
    const account = store.authenticate(request);
    const query = parseInput(pageQuerySchema, {...request.query});
    const catches = store.listRecords<Catch>(account.id, 'catch');
    response.json(sliceTimePage(catches, 'capturedAt', query));
  });

  router.get('/catches/:id', (request, response) => {
    const account = store.authenticate(request);
    response.json(getOwnCatch(store, account.id, request.params.id));
  });

  router.patch('/catches/:id', (request, response) => {
    const account = store.authenticate(request);
    const edit = parseInput(catchEditSchema, request.body);
    const record = getOwnCatch(store, account.id, request.params.id);
    if (record.status === 'failed') {
      response.json(record);
      return;
    }
    if (edit.speciesCode && !store.findSpecies(edit.speciesCode)) {
      throw new FakeApiError<CatchErrorCode>(422, 'species_not_found');
    }
    const editedCatch = putCatch(store, account.id, {
      ...record,
      ...getEditedFields(
        record,
        edit,
        code => store.findSpecies(code)?.girthRatio,
      ),
    });
    if (edit.lat !== undefined) {
      editedCatch.weather ??= getAutomaticWeather(
        editedCatch,
        new Date().toISOString(),
      );
    }
    if (editedCatch.speciesCode !== record.speciesCode) {
      store.events.emit('catchSpeciesEdited', account.id, editedCatch);
    }
    response.json(editedCatch);
  });

  router.delete('/catches/:id', (request, response) => {
    const account = store.authenticate(request);
    const id = parseInput(idSchema, request.params.id);
    const record = store.findRecord(account.id, 'catch', id);
    store.putRecord(account.id, 'catch', id, null);
    if (record) {
      store.events.emit('catchDeleted', account.id, id);
    }
    response.status(204).end();
  });

  router.post('/catches/:id/weather', (request, response) => {
    const account = store.authenticate(request);
    const record = getOwnCatch(store, account.id, request.params.id);
    if (record.lat === null) {
      throw new FakeApiError<CatchErrorCode>(422, 'location_missing');
    }
    response.json(
      putCatch(store, account.id, {...record, weather: CANNED_WEATHER}),
    );
  });
};
