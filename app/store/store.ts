import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {
  FLUSH,
  PAUSE,
  PERSIST,
  persistReducer,
  PURGE,
  REGISTER,
  REHYDRATE,
} from 'redux-persist';
import {baseApi} from '../api/baseApi';
import type {KeyValueStorage} from '../device/keyValueStorage';
import type {Session} from '../session/session';
import {accountSlice} from './account';
import {journalFilterSlice} from './journalFilter';
import {preferencesSlice} from './preferences';

const rootReducer = combineSlices(
  accountSlice,
  journalFilterSlice,
  preferencesSlice,
  baseApi,
);

export const createAppStore = (storage: KeyValueStorage, session: Session) =>
  configureStore({
    reducer: persistReducer(
      {
        key: 'store',
        storage,
        blacklist: [baseApi.reducerPath],
        // The default times out after 5 s, and then overwrites the stored preferences.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: session},
        serializableCheck: {
          ignoredActions: [FLUSH, REHYDRATE, PAUSE, PERSIST, PURGE, REGISTER],
        },
      }).concat(baseApi.middleware),
  });

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];
