import {Q} from '@nozbe/watermelondb';
import {isWeatherLookupAutomatic} from '@tailspan/core/catches/weather';
import {
  countCatchesByStatus,
  NEWEST_FIRST,
} from '../database/catches/catchQueries';
import {findCatch} from '../database/catches/catchStore';
import {catchSummaryTable} from '../database/tables/catches';
import type {AccountResources} from '../session/accountContext';

const FAST_INTERVAL_MS = 2_000;
const SLOW_INTERVAL_MS = 30_000;
const FAST_MEASUREMENT_POLL_COUNT = 30;
/** Few, because the weather may never come. */
const WEATHER_POLL_COUNT = 3;

/** Decides when to ask for results that the server produces after its response. */
export const createPollSchedule = ({database, clock}: AccountResources) => {
  let measurementPollCount = 0;
  let remainingWeatherPollCount = 0;

  /** Only the newest catch counts: it is the one that Catch Review shows. */
  const isWeatherExpected = async (): Promise<boolean> => {
    const [summary] = await catchSummaryTable.query(
      database,
      NEWEST_FIRST,
      Q.take(1),
    );
    const newestCatch = summary && (await findCatch(database, summary.id));
    return (
      newestCatch?.status === 'measured' &&
      newestCatch.lat !== null &&
      newestCatch.weather === null &&
      isWeatherLookupAutomatic(
        newestCatch.capturedAt,
        new Date(clock.now()).toISOString(),
      )
    );
  };

  /** Call after the server has accepted a change. */
  const restartPolling = (): void => {
    measurementPollCount = 0;
    remainingWeatherPollCount = WEATHER_POLL_COUNT;
  };

  /** Counts one poll and resolves to its delay, or to Infinity if nothing is expected. */
  const takeNextDelayMs = async (): Promise<number> => {
    if ((await countCatchesByStatus(database, 'measuring')) > 0) {
      measurementPollCount += 1;
      return measurementPollCount <= FAST_MEASUREMENT_POLL_COUNT
        ? FAST_INTERVAL_MS
        : SLOW_INTERVAL_MS;
    }
    measurementPollCount = 0;
    if (remainingWeatherPollCount > 0 && (await isWeatherExpected())) {
      remainingWeatherPollCount -= 1;
      return FAST_INTERVAL_MS;
    }
    return Infinity;
  };

  return {restartPolling, takeNextDelayMs};
};
