import {randomBytes, randomUUID} from 'node:crypto';
import type {SignInResult} from '@tailspan/core/auth/auth';
import type {Catch} from '@tailspan/core/catches/catch';
import {
  type CatchUpload,
  UPLOAD_MEDIA_FIELD,
  UPLOAD_METADATA_FIELD,
} from '@tailspan/core/catches/catchSchemas';
import {
  MARKER_SPECIFICATIONS,
  type MarkerModel,
} from '@tailspan/core/markers/markerModels';
import type {Product} from '@tailspan/core/products/product';
import {generateSerial} from '@tailspan/core/products/serial';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import sharp from 'sharp';
import {type CannedResult, embedCannedResult} from './cannedMeasurer';
import type {DevServices} from './devServices';

export interface UploadOptions extends Partial<CatchUpload> {
  /** What a canned measurer is to answer. */
  result?: CannedResult;
  /** The file; a small plain JPEG by default. */
  media?: Buffer;
}

/** Resolves for every status, and uses a distinct client address so that rate limits stay separate. */
export const createApiClient = (
  baseURL: string,
  sessionToken?: string,
): AxiosInstance =>
  axios.create({
    baseURL,
    proxy: false,
    validateStatus: null,
    maxBodyLength: Infinity,
    headers: {
      Authorization: sessionToken && `Bearer ${sessionToken}`,
      'X-Forwarded-For': `10.${randomBytes(3).join('.')}`,
    },
  });

/** Returns the body, or throws unless the status is 2xx. */
export const getSuccessBody = <TBody>({
  status,
  data,
  config,
}: AxiosResponse<TBody>): TBody => {
  if (status >= 300) {
    throw new Error(
      `${config.url} returned ${status}: ${JSON.stringify(data)}`,
    );
  }
  return data;
};

export const createPlainJpeg = (): Promise<Buffer> =>
  sharp({create: {width: 160, height: 120, channels: 3, background: 'teal'}})
    .jpeg()
    .toBuffer();

/** A signed-in angler who reaches the server over HTTP only. */
export class TestAngler {
  readonly api: AxiosInstance;
  private defaultProduct?: Promise<Product>;

  constructor(
    serverUrl: string,
    readonly id: string,
    readonly email: string,
    readonly sessionToken: string,
  ) {
    this.api = createApiClient(serverUrl, sessionToken);
  }

  async registerProduct(model: MarkerModel = 'ball40'): Promise<Product> {
    const {type} = MARKER_SPECIFICATIONS[model];
    const registration = {
      id: randomUUID(),
      type,
      serial: generateSerial(model),
    };
    return getSuccessBody(await this.api.post('/products', registration));
  }

  /** The defaults make a saved photo, captured now, with a ball that is registered on first use. */
  async createUploadForm({
    result,
    media,
    ...fields
  }: UploadOptions = {}): Promise<FormData> {
    const now = new Date().toISOString();
    const metadata: CatchUpload = {
      id: randomUUID(),
      mediaType: 'photo',
      capturedAt: now,
      sentAt: now,
      utcOffsetMinutes: 0,
      isSaved: true,
      productId: fields.productId ?? (await this.getDefaultProduct()).id,
      ...fields,
    };
    const file = media ?? (await createPlainJpeg());
    const bytes = result ? embedCannedResult(file, result) : file;
    const form = new FormData();
    form.set(UPLOAD_METADATA_FIELD, JSON.stringify(metadata));
    form.set(UPLOAD_MEDIA_FIELD, new Blob([new Uint8Array(bytes)]), 'capture');
    return form;
  }

  /** Resolves to the response, whatever its status. */
  async postCatch(options?: UploadOptions): Promise<AxiosResponse> {
    return this.api.post('/catches', await this.createUploadForm(options));
  }

  async uploadCatch(options?: UploadOptions): Promise<Catch> {
    return getSuccessBody(await this.postCatch(options));
  }

  private getDefaultProduct(): Promise<Product> {
    this.defaultProduct ??= this.registerProduct();
    return this.defaultProduct;
  }
}

/** Signs in by the emailed link. The same email again gives a second session of that account. */
export const signInAngler = async (
  {url, inbox}: Pick<DevServices, 'url' | 'inbox'>,
  options: {email?: string; displayName?: string} = {},
): Promise<TestAngler> => {
  const {email = `${randomUUID()}@example.com`, displayName} = options;
  const api = createApiClient(url);
  getSuccessBody(await api.post('/auth/email-link', {email}));
  const {account, sessionToken} = getSuccessBody<SignInResult>(
    await api.post('/auth/verify', {token: inbox.getLatestToken(email)}),
  );
  const angler = new TestAngler(url, account.id, email, sessionToken);
  if (displayName) {
    getSuccessBody(await angler.api.patch('/account', {displayName}));
  }
  return angler;
};
