import {randomUUID} from 'node:crypto';
import {parseInput} from '@tailspan/core/api/parseInput';
import type {Catch, CatchErrorCode} from '@tailspan/core/catches/catch';
import {
  EMPTY_MEASUREMENT,
  getFailedFields,
  getMeasuredFields,
} from '@tailspan/core/catches/catchRules';
import {
  type CatchUpload,
  catchUploadSchema,
  UPLOAD_MEDIA_FIELD,
  UPLOAD_METADATA_FIELD,
} from '@tailspan/core/catches/catchSchemas';
import type {Product} from '@tailspan/core/products/product';
import type {Request} from 'express';
import multer from 'multer';
import type {
  MeasureResult,
  MeasurementImages,
} from '../../../server/vision/measurer';
import {getAutomaticWeather, getCannedMeasurement} from '../cannedResults';
import {findOwnCatch, putCatch} from '../catchRecords';
import {FakeApiError} from '../fakeApiError';
import type {FakeStore, RegisterRoutes} from '../fakeStore';

const NEVER_EXPIRES = '2999-01-01T00:00:00.000Z';

interface StoredMedia {
  /** Has a random path segment in place of a signature. */
  url: URL;
  original: Express.Multer.File;
  result: MeasureResult;
}

const createMeasuringCatch = (upload: CatchUpload, product: Product): Catch => {
  const {sentAt, lat = null, lon = null, tripId = null, ...fields} = upload;
  return {
    ...EMPTY_MEASUREMENT,
    notes: '',
    isSaved: false,
    ...fields,
    capturedAt: new Date(upload.capturedAt).toISOString(),
    lat,
    lon,
    tripId,
    markerModel: product.model,
    markerSizeMm: product.knownSizeMm,
    status: 'measuring',
    failReason: null,
    speciesEditedByUser: false,
    weather: getAutomaticWeather({...fields, lat}, sentAt),
    media: null,
  };
};

const measureCatch = (
  store: FakeStore,
  record: Catch,
  {url, result}: StoredMedia,
): Catch => {
  if (result.status === 'failed') {
    return {...record, ...getFailedFields(result.failReason)};
  }
  return {
    ...record,
    ...getMeasuredFields(
      record,
      result,
      code => store.findSpecies(code)?.girthRatio,
    ),
    media: {
      originalUrl: `${url}/original`,
      pictureUrl: `${url}/picture`,
      overlayUrl: `${url}/overlay`,
      thumbnailUrl: `${url}/thumbnail`,
      expiresAt: NEVER_EXPIRES,
    },
  };
};

export const registerCatchUploadRoutes: RegisterRoutes = (router, store) => {
  const mediaByCatchId = new Map<string, StoredMedia>();

  const measureWaitingCatches = (): void => {
    if (store.switches.isMeasuringPaused) {
      return;
    }
    for (const accountId of store.accounts.keys()) {
      for (const record of store.listRecords<Catch>(accountId, 'catch')) {
        const media = mediaByCatchId.get(record.id);
        if (media && record.status === 'measuring') {
          putCatch(store, accountId, measureCatch(store, record, media));
        }
      }
    }
  };

  store.events.on('switchesChanged', measureWaitingCatches);
  store.events.on('catchDeleted', (_, catchId) =>
    mediaByCatchId.delete(catchId),
  );

  const storeUpload = async (
    {file, protocol, host}: Request,
    accountId: string,
    upload: CatchUpload,
  ): Promise<void> => {
    store.assertIdAvailable(accountId, 'catch', upload.id);
    const product = store.registeredProducts.get(
      `${accountId}/${upload.productId}`,
    );
    if (!file) {
      throw new FakeApiError<CatchErrorCode>(400, 'media_missing');
    }
    if (!product) {
      throw new FakeApiError<CatchErrorCode>(422, 'product_not_found');
    }
    const record = createMeasuringCatch(upload, product);
    const result = await getCannedMeasurement(
      file.buffer,
      record,
      store.switches,
    );
    // A repeat or a deletion may have arrived during the measurement.
    if (!findOwnCatch(store, accountId, upload.id)) {
      const url = new URL(
        `${protocol}://${host}/media/${upload.id}/${randomUUID()}`,
      );
      mediaByCatchId.set(upload.id, {url, original: file, result});
      putCatch(store, accountId, record);
      measureWaitingCatches();
    }
  };

  const parseMultipart = multer().single(UPLOAD_MEDIA_FIELD);
  router.post('/catches', parseMultipart, async (request, response) => {
    const account = store.authenticate(request);
    const metadata = request.body?.[UPLOAD_METADATA_FIELD];
    const upload = parseInput(catchUploadSchema.json(), metadata);
    if (!findOwnCatch(store, account.id, upload.id)) {
      await storeUpload(request, account.id, upload);
    }
    response.status(201).json(findOwnCatch(store, account.id, upload.id));
  });

  router.get('/media/:catchId/:secret/:variant', (request, response) => {
    const {catchId, variant} = request.params;
    const media = mediaByCatchId.get(catchId);
    if (
      media?.result.status !== 'measured' ||
      !request.path.startsWith(`${media.url.pathname}/`)
    ) {
      throw new FakeApiError(404, 'not_found');
    }
    if (variant === 'original') {
      response.type(media.original.mimetype).send(media.original.buffer);
    } else {
      response
        .type('jpeg')
        .send(media.result.images[variant as keyof MeasurementImages]);
    }
  });
};
