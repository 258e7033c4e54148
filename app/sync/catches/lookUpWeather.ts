import type {Catch} from '@tailspan/core/catches/catch';
import {isWeatherLookupAutomatic} from '@tailspan/core/catches/weather';
import {hasErrorCode} from '../../api/apiError';
import {findCatch, putCatches} from '../../database/catches/catchStore';
import {writeBatch} from '../../database/writeBatch';
import type {
  AccountContext,
  AccountResources,
} from '../../session/accountContext';
import type {OutboxOperation} from '../outbox';

/** Stores only the weather, because a sync may have stored a newer record meanwhile. */
const requestWeather = async (
  {client, database}: AccountResources,
  catchId: string,
): Promise<void> => {
  const {data} = await client.post<Catch>(`/catches/${catchId}/weather`);
  await writeBatch(database, async batch => {
    const storedCatch = await findCatch(database, catchId);
    if (storedCatch?.lat === data.lat && storedCatch.lon === data.lon) {
      await putCatches(batch, [{...storedCatch, weather: data.weather}]);
    }
  });
};

/** Covers a location that arrived after the upload, when the server had none to look up. */
export const automaticWeatherOperation: OutboxOperation = {
  type: 'catch.weather',

  send: async (resources, {subjectId: catchId}) => {
    const storedCatch = await findCatch(resources.database, catchId);
    const now = new Date(resources.clock.now()).toISOString();
    const isLookupDue =
      storedCatch?.weather === null &&
      storedCatch.status !== 'failed' &&
      isWeatherLookupAutomatic(storedCatch.capturedAt, now);
    try {
      if (isLookupDue) {
        await requestWeather(resources, catchId);
      }
    } catch (error) {
      // A weather fault must not hold up the catch's later items.
      if (!hasErrorCode(error, 'weather_unavailable')) {
        throw error;
      }
    }
    return 'done';
  },
};

/** Looks up the weather at the capture's time and place. Needs a connection; rejects with an ApiError. */
export const lookUpWeather = async (
  context: AccountContext,
  catchId: string,
): Promise<void> => {
  const storedCatch = await findCatch(context.database, catchId);
  if (storedCatch?.unsentEdit.lat !== undefined) {
    await context.sync.syncNow();
  }
  await requestWeather(context, catchId);
};
