import {configureStore} from '@reduxjs/toolkit';
import {
  ANGLER_EMAIL,
  createPhoneFixture,
} from '../../dev/headless-phone/phoneFixture';
import {baseApi, resetApiOnSignOut} from './baseApi';

const fixture = createPhoneFixture();

const {getPath} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPath: build.query<any, string>({query: url => ({url})}),
  }),
}).endpoints;

const createStore = () => {
  const {session} = fixture.phone;
  const store = configureStore({
    reducer: {[baseApi.reducerPath]: baseApi.reducer},
    middleware: getDefault =>
      getDefault({thunk: {extraArgument: session}}).concat(baseApi.middleware),
  });
  resetApiOnSignOut(session, store.dispatch);
  return store;
};

test('sends a query as the signed-in account', async () => {
  const {data} = await createStore().dispatch(getPath.initiate('/account'));
  expect(data.emails).toEqual([ANGLER_EMAIL]);
});

test('reports a failure with its kind and code', async () => {
  const {error} = await createStore().dispatch(getPath.initiate('/missing'));
  expect(error).toMatchObject({kind: 'refusal', code: 'not_found'});
});

test('signing out clears the cached responses', async () => {
  const store = createStore();
  await store.dispatch(getPath.initiate('/account'));

  await fixture.phone.session.signOut();

  expect(getPath.select('/account')(store.getState()).data).toBeUndefined();
});
