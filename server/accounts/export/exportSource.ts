import type {Readable} from 'node:stream';
import type {Account} from '@tailspan/core/accounts/account';
import type {Catch} from '@tailspan/core/catches/catch';
import type {Product} from '@tailspan/core/products/product';
import type {Species} from '@tailspan/core/species/species';
import type {Trip, TripPoint} from '@tailspan/core/trips/trip';
import type {Activity} from './activityQueries';

export type ExportedVariant = 'original' | 'overlay';

export interface ExportedCatch extends Omit<Catch, 'media'> {
  species?: Species;
  /** Of the original. */
  mediaContentType: string;
  /** Resolves to null if the file does not exist, as after a deletion during the export. */
  openMedia(variant: ExportedVariant): Promise<Readable | null>;
}

export interface ExportedTrip extends Trip {
  points: TripPoint[];
}

/** One angler's data. Catches and trips are read as they are written, oldest first. */
export interface ExportSource {
  account: Account;
  products: Product[];
  activity?: Activity;
  readCatches(): AsyncIterable<ExportedCatch>;
  readTrips(): AsyncIterable<ExportedTrip>;
}
