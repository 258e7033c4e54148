import {accountEditSchema} from '@tailspan/core/accounts/account';
import {parseInput} from '@tailspan/core/api/parseInput';
import {sendExport} from '../../../server/accounts/export/sendExport';
import {registerEmailRoutes} from '../accounts/emailRoutes';
import {createExportSource} from '../accounts/exportSource';
import {registerPhoneRoutes} from '../accounts/phoneRoutes';
import type {RegisterRoutes} from '../fakeStore';

export const registerAccountRoutes: RegisterRoutes = (router, store) => {
  registerEmailRoutes(router, store);
  registerPhoneRoutes(router, store);

  router.get('/account', (request, response) => {
    response.json(store.authenticate(request));
  });

  router.patch('/account', (request, response) => {
    const account = store.authenticate(request);
    const edit = parseInput(accountEditSchema, request.body);
    response.json(store.putAccount({...account, ...edit}));
  });

  router.get('/account/export', (request, response) =>
    sendExport(response, createExportSource(store, request)),
  );

  router.delete('/account', (request, response) => {
    store.deleteAccount(store.authenticate(request).id);
    response.status(204).end();
  });
};
