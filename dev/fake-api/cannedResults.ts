import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type {Catch, CatchErrorCode} from '@tailspan/core/catches/catch';
import {
  isWeatherLookupAutomatic,
  type Weather,
} from '@tailspan/core/catches/weather';
import type {MeasureResult} from '../../server/vision/measurer';
import {MediaError} from '../../server/vision/media/mediaError';
import {CannedMeasurer, type CannedResult} from '../server/cannedMeasurer';
import {FakeApiError} from './fakeApiError';
import type {FakeSwitches} from './switches';

export const CANNED_WEATHER: Weather = {
  tempC: 17.5,
  pressureHpa: 1016,
  windMs: 3.2,
  description: 'partly_cloudy',
};

const CANNED_RESULTS: Record<FakeSwitches['measurement'], CannedResult> = {
  measured: {},
  low_confidence: {confidence: 0.45},
  marker_not_found: {failReason: 'marker_not_found'},
};

export const getAutomaticWeather = (
  {lat, capturedAt}: Pick<Catch, 'lat' | 'capturedAt'>,
  syncedAt: string,
): Weather | null =>
  lat !== null && isWeatherLookupAutomatic(capturedAt, syncedAt)
    ? CANNED_WEATHER
    : null;

/** Uses the measurer that the real server's tests use, so that one upload gets one result from both. */
export const getCannedMeasurement = async (
  file: Buffer,
  {markerModel, markerSizeMm}: Catch,
  {measurement}: FakeSwitches,
): Promise<MeasureResult> => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'tailspan-fake-'));
  const filePath = path.join(directory, 'upload');
  try {
    await writeFile(filePath, file);
    const measurer = new CannedMeasurer(CANNED_RESULTS[measurement]);
    return await measurer.measure({filePath, markerModel, markerSizeMm});
  } catch (error) {
    throw error instanceof MediaError
      ? new FakeApiError<CatchErrorCode>(
          415,
          'unsupported_media',
          error.message,
        )
      : error;
  } finally {
    await rm(directory, {recursive: true});
  }
};
