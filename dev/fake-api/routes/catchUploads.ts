import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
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
import {isWeatherLookupAutomatic} from '@tailspan/core/catches/weather';
import type {Product} from '@tailspan/core/products/product';
import type {Request} from 'express';
import multer from 'multer';
import sharp from 'sharp';
import {getSamplePath} from '../../samples/samplePath';
import {SAMPLES} from '../../samples/samples';
import {CANNED_WEATHER, createCannedFish} from '../cannedResults';
import {findOwnCatch, putCatch} from '../catchRecords';
import {FakeApiError} from '../fakeApiError';
import type {FakeStore, RegisterRoutes} from '../fakeStore';

const NEVER_EXPIRES = '2999-01-01T00:00:00.000Z';

interface StoredMedia {
  /** Has a random path segment in place of a signature. */
  url: URL;
  original: Express.Multer.File;
  picture: {data: Buffer; info: {width: number; height: number}};
}

const readMedia = async (
  {file, protocol, host}: Request,
  {id, mediaType}: CatchUpload,
): Promise<StoredMedia> => {
  if (!file) {
    throw new FakeApiError<CatchErrorCode>(400, 'media_missing');
  }
  const photo =
    mediaType === 'photo'
      ? file.buffer
      : await readFile(getSamplePath(SAMPLES[0].fileName));
  const picture = await sharp(photo)
    .autoOrient()
    .jpeg()
    .toBuffer({resolveWithObject: true})
    .catch(() => {
      throw new FakeApiError<CatchErrorCode>(415, 'unsupported_media');
    });
  const url = new URL(`${protocol}://${host}/media/${id}/${randomUUID()}`);
  return {url, original: file, picture};
};

const createMeasuringCatch = (upload: CatchUpload, product: Product): Catch => {
  const {sentAt, lat = null, lon = null, tripId = null, ...fields} = upload;
  const hasWeather =
    lat !== null && isWeatherLookupAutomatic(upload.capturedAt, sentAt);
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
    weather: hasWeather ? CANNED_WEATHER : null,
    media: null,
  };
};

const measureCatch = (
  store: FakeStore,
  record: Catch,
  {url, picture}: StoredMedia,
): Catch => {
  const {measurement} = store.switches;
  if (measurement === 'marker_not_found') {
    return {...record, ...getFailedFields(measurement)};
  }
  const confidence = measurement === 'low_confidence' ? 0.45 : 0.93;
  return {
    ...record,
    ...getMeasuredFields(
      record,
      createCannedFish(picture.info, confidence),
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

  router.post(
    '/catches',
    multer().single(UPLOAD_MEDIA_FIELD),
    async (request, response) => {
      const {id: accountId} = store.authenticate(request);
      const metadata = request.body?.[UPLOAD_METADATA_FIELD];
      const upload = parseInput(catchUploadSchema.json(), metadata);
      const media = await readMedia(request, upload);
      if (!findOwnCatch(store, accountId, upload.id)) {
        store.assertIdAvailable(accountId, 'catch', upload.id);
        const product = store.registeredProducts.get(
          `${accountId}/${upload.productId}`,
        );
        if (!product) {
          throw new FakeApiError<CatchErrorCode>(422, 'product_not_found');
        }
        mediaByCatchId.set(upload.id, media);
        putCatch(store, accountId, createMeasuringCatch(upload, product));
        measureWaitingCatches();
      }
      response.status(201).json(findOwnCatch(store, accountId, upload.id));
    },
  );

  router.get('/media/:catchId/:secret/:variant', (request, response) => {
    const media = mediaByCatchId.get(request.params.catchId);
    if (!media || !request.path.startsWith(`${media.url.pathname}/`)) {
      throw new FakeApiError(404, 'not_found');
    }
    if (request.params.variant === 'original') {
      response.type(media.original.mimetype).send(media.original.buffer);
    } else {
      response.type('jpeg').send(media.picture.data);
    }
  });
};
