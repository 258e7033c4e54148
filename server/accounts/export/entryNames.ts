import {getCaptureLocalTime} from '@tailspan/core/catches/captureTime';
import {getLocalStartTime} from '@tailspan/core/trips/gpx';
import type {Trip} from '@tailspan/core/trips/trip';
import type {ExportedCatch, ExportedVariant} from './exportSource';

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** Sorts by time, is unique by id, and holds no user text and no character that Windows forbids. */
const getBaseName = (localTime: string, id: string): string =>
  `${localTime.replace(/[T ]/, '-').replace(':', '')}-${id}`;

/** Returns `YYYY-MM-DD HH:mm` at the place of capture, which spreadsheets read as a date. */
export const formatLocalTime = (fish: ExportedCatch): string =>
  getCaptureLocalTime(fish).toISOString().slice(0, 16).replace('T', ' ');

/** Returns null if a catch of this status has no such file. */
export const getMediaEntryName = (
  fish: ExportedCatch,
  variant: ExportedVariant,
): string | null => {
  const path = `pictures/${getBaseName(formatLocalTime(fish), fish.id)}`;
  if (variant === 'overlay') {
    return fish.status === 'measured' ? `${path}-measured.jpg` : null;
  }
  return fish.status === 'failed'
    ? null
    : `${path}.${EXTENSIONS[fish.mediaContentType]}`;
};

export const getTripEntryName = (trip: Trip): string =>
  `trips/${getBaseName(getLocalStartTime(trip), trip.id)}.gpx`;
