import {
  UPLOAD_MEDIA_FIELD,
  UPLOAD_METADATA_FIELD,
} from '@tailspan/core/catches/catchSchemas';
import type {AxiosInstance, AxiosResponse} from 'axios';
import {createPlainJpeg} from '../testAngler';
import type {RouteRequest} from './exampleRequests';
import type {Route} from './listRoutes';

const createForm = async (metadata: string): Promise<FormData> => {
  const form = new FormData();
  form.set(UPLOAD_METADATA_FIELD, metadata);
  form.set(
    UPLOAD_MEDIA_FIELD,
    new Blob([new Uint8Array(await createPlainJpeg())]),
  );
  return form;
};

/** Resolves to the response with its body as raw text. */
export const sendRouteRequest = async (
  api: AxiosInstance,
  route: Route,
  {path, query, body}: RouteRequest,
): Promise<AxiosResponse<string>> => {
  const bodyText = typeof body === 'object' ? JSON.stringify(body) : body;
  return api.request<string>({
    method: route.method,
    url: route.path.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(String(path[name])),
    ),
    params: query,
    paramsSerializer: {indexes: null},
    responseType: 'text',
    ...(route.isMultipart
      ? {data: await createForm(bodyText ?? '')}
      : {
          data: bodyText && Buffer.from(bodyText),
          headers: {'Content-Type': 'application/json'},
        }),
  });
};
