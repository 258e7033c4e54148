import type {Dispatch} from '@reduxjs/toolkit';
import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import {filter, type Subscription} from 'rxjs';
import type {Session} from '../session/session';
import {type ApiFailure, toApiFailure} from './apiError';

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'responseType'
> & {url: string};

/** The store passes the Session as the thunk middleware's extra argument. */
const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  {extra},
) => {
  try {
    const {data} = await (extra as Session).getClient().request(request);
    return {data};
  } catch (error) {
    return {error: toApiFailure(error)};
  }
};

/** For data that is read online only. Features add theirs with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
});

/** Keeps one account's cached responses from the next account. */
export const resetApiOnSignOut = (
  session: Session,
  dispatch: Dispatch,
): Subscription =>
  session.state
    .pipe(filter(({status}) => status === 'signedOut'))
    .subscribe(() => dispatch(baseApi.util.resetApiState()));
