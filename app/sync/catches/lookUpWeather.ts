import type {Catch} from '@tailspan/core/catches/catch';
import {findCatch, putCatches} from '../../database/catches/catchStore';
import {writeBatch} from '../../database/writeBatch';
import type {AccountContext} from '../../session/accountContext';

/** Looks up the weather at the capture's time and location. Needs a connection; rejects with an ApiError. */
export const lookUpWeather = async (
  {client, database, sync}: AccountContext,
  catchId: string,
): Promise<void> => {
  const unsentEdit = (await findCatch(database, catchId))?.unsentEdit;
  if (unsentEdit?.lat !== undefined) {
    await sync.syncNow();
  }
  const {data} = await client.post<Catch>(`/catches/${catchId}/weather`);
  // Stores only the weather, because a sync may have stored a newer record meanwhile.
  await writeBatch(database, async batch => {
    const storedCatch = await findCatch(database, catchId);
    if (storedCatch?.lat === data.lat && storedCatch.lon === data.lon) {
      await putCatches(batch, [{...storedCatch, weather: data.weather}]);
    }
  });
};
