import {Readable} from 'node:stream';
import {formatGpx} from '@tailspan/core/trips/gpx';
import type {Response} from 'express';
import {createCsvStream} from '../../csv/csvWriter';
import {ignoreClientDisconnect} from '../../http/ignoreClientDisconnect';
import {CATCH_COLUMNS, toCatchRow} from './catchRow';
import {getMediaEntryName, getTripEntryName} from './entryNames';
import type {ExportedCatch, ExportSource} from './exportSource';
import {writeZip, type ZipEntry} from './writeZip';

async function* generateMediaEntries(
  fish: ExportedCatch,
): AsyncIterable<ZipEntry> {
  for (const variant of ['original', 'overlay'] as const) {
    const name = getMediaEntryName(fish, variant);
    const content = name && (await fish.openMedia(variant));
    if (name && content) {
      yield {name, content, modifiedAt: new Date(fish.capturedAt)};
    }
  }
}

async function* generateEntries(source: ExportSource): AsyncIterable<ZipEntry> {
  const {account, products, activity} = source;
  yield {
    name: 'account.json',
    content: Readable.from(
      JSON.stringify({...account, products, ...activity}, null, 2),
    ),
  };
  yield {
    name: 'catches.csv',
    content: Readable.from(source.readCatches())
      .map(toCatchRow)
      .compose(createCsvStream(CATCH_COLUMNS)),
  };
  for await (const trip of source.readTrips()) {
    yield {
      name: getTripEntryName(trip),
      content: Readable.from(formatGpx(trip, trip.points)),
      modifiedAt: new Date(trip.endedAt),
    };
  }
  for await (const fish of source.readCatches()) {
    yield* generateMediaEntries(fish);
  }
}

export const sendExport = (
  response: Response,
  source: ExportSource,
): Promise<void> =>
  writeZip(generateEntries(source), response.attachment('tailspan.zip')).catch(
    ignoreClientDisconnect,
  );
