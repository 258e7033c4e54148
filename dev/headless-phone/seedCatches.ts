import {randomUUID} from 'node:crypto';
import type {Database} from '@nozbe/watermelondb';
import {EMPTY_MEASUREMENT} from '@tailspan/core/catches/catchRules';
import {putCatches} from '../../app/database/catches/catchStore';
import type {StoredCatch} from '../../app/database/catches/localCatch';
import {writeBatch} from '../../app/database/writeBatch';
import {EMPTY_LOCAL_FIELDS} from '../../app/sync/catches/mergeCatch';

const createStoredCatch = (fields: Partial<StoredCatch>): StoredCatch => ({
  ...EMPTY_MEASUREMENT,
  ...EMPTY_LOCAL_FIELDS,
  id: randomUUID(),
  mediaType: 'photo',
  capturedAt: '2026-06-01T12:00:00.000Z',
  utcOffsetMinutes: 0,
  lat: null,
  lon: null,
  tripId: null,
  productId: randomUUID(),
  markerModel: 'ball40',
  markerSizeMm: 40,
  status: 'measured',
  failReason: null,
  lengthMm: 400,
  speciesCode: 'largemouth-bass',
  speciesEditedByUser: false,
  weather: null,
  notes: '',
  isSaved: true,
  media: null,
  ...fields,
});

/** Writes catches straight into a phone's database. The defaults are a measured 400 mm bass. */
export const seedCatches = (
  database: Database,
  catches: Partial<StoredCatch>[],
): Promise<void> =>
  writeBatch(database, batch =>
    putCatches(batch, catches.map(createStoredCatch)),
  );
