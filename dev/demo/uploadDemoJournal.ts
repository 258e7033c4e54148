import {readFile} from 'node:fs/promises';
import type {Catch} from '@tailspan/core/catches/catch';
import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import type {Product} from '@tailspan/core/products/product';
import {
  getBankCoordinates,
  RIVER_UTC_OFFSET_MINUTES,
} from '../replay/riverRoute';
import {createSampleTrip, uploadSampleTrip} from '../replay/sampleTrip';
import {getSuccessBody, type TestAngler} from '../server/testAngler';
import {waitUntil} from '../server/waitUntil';
import {type DemoCatch, getDemoPicturePath} from './demoCatches';
import {type DemoSeed, getDemoId, getDemoInstant} from './demoSeed';

const MEASUREMENT_TIMEOUT_MS = 120_000;

const getTripId = (seed: DemoSeed) => getDemoId(seed, 'trip');

/** Uploads a morning's walk past the locations of the catches that have isOnTrip. */
export const uploadDemoTrip = async (
  seed: DemoSeed,
  angler: TestAngler,
): Promise<void> => {
  const {trip, points} = createSampleTrip({
    startedAt: getDemoInstant(seed, {daysAgo: 1, localHour: 6.5}),
    durationSeconds: 11_470,
    speedRatio: 1 / 27,
  });
  await uploadSampleTrip(angler.api, {
    trip: {...trip, id: getTripId(seed)},
    points,
  });
};

const findOrRegisterProduct = async (
  angler: TestAngler,
  model: MarkerModel,
): Promise<Product> => {
  const products = getSuccessBody<Product[]>(await angler.api.get('/products'));
  return (
    products.find(product => product.model === model) ??
    angler.registerProduct(model)
  );
};

/** Resolves to the id of the catch once it is measured and has its species and weather. */
export const uploadDemoCatch = async (
  seed: DemoSeed,
  angler: TestAngler,
  demoCatch: DemoCatch,
): Promise<string> => {
  const picturePath = getDemoPicturePath(demoCatch);
  const {id} = await angler.uploadCatch({
    id: getDemoId(seed, `catch ${demoCatch.seed}`),
    media: await readFile(picturePath),
    productId: (await findOrRegisterProduct(angler, demoCatch.marker)).id,
    capturedAt: getDemoInstant(seed, demoCatch),
    utcOffsetMinutes: RIVER_UTC_OFFSET_MINUTES,
    tripId: demoCatch.isOnTrip ? getTripId(seed) : null,
    notes: demoCatch.notes,
    ...getBankCoordinates(demoCatch.downstreamM),
  });

  const catchPath = `/catches/${id}`;
  const {failReason, speciesCode} = await waitUntil(async () => {
    const fish = getSuccessBody<Catch>(await angler.api.get(catchPath));
    return fish.status !== 'measuring' && fish;
  }, MEASUREMENT_TIMEOUT_MS);
  if (failReason) {
    throw new Error(`Measuring ${picturePath} failed with ${failReason}`);
  }

  // The model is trained on photographs and can misname a drawing.
  if (speciesCode !== demoCatch.species) {
    getSuccessBody(
      await angler.api.patch(catchPath, {speciesCode: demoCatch.species}),
    );
  }
  getSuccessBody(await angler.api.post(`${catchPath}/weather`));
  return id;
};
