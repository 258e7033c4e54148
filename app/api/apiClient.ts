import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import {createNetworkError, createResponseError} from './apiError';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiCredentials {
  sessionToken: string;
  /** Aborts every request of this session. */
  signal?: AbortSignal;
  /** Called on each 401 response. */
  onUnauthorized?: () => void;
}

export const getAuthorizationHeader = ({sessionToken}: ApiCredentials) => ({
  Authorization: `Bearer ${sessionToken}`,
});

// A captive portal answers any request with its own page and status 200.
const rejectHtmlResponse = (response: AxiosResponse): AxiosResponse => {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw createNetworkError('Received an HTML page in place of the response');
  }
  return response;
};

/** Every request of the returned client rejects with an ApiError. */
export const createApiClient = (
  apiUrl: string,
  credentials?: ApiCredentials,
): AxiosInstance => {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: credentials && getAuthorizationHeader(credentials),
    signal: credentials?.signal,
  });
  client.interceptors.response.use(rejectHtmlResponse, (error: unknown) => {
    if (!axios.isAxiosError(error) || !error.response) {
      throw createNetworkError(error);
    }
    const {status, data} = error.response;
    const apiError = createResponseError(status, data);
    if (apiError.kind === 'unauthorized') {
      credentials?.onUnauthorized?.();
    }
    throw apiError;
  });
  return client;
};
