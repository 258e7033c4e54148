import type {Readable} from 'node:stream';
import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {CatchEntity} from '../../catches/catch.entity';
import {type MediaKey, MediaStore} from '../../media/mediaStore';
import {ProductsService} from '../../products/products.service';
import {
  type RateLimit,
  RateLimiterService,
} from '../../rate-limits/rateLimiter.service';
import {SpeciesEntity} from '../../species/species.entity';
import {TripEntity} from '../../trips/trip.entity';
import {listTripPoints, toTrip} from '../../trips/tripQueries';
import {getAccount} from '../accountQueries';
import {getActivity} from './activityQueries';
import type {ExportedCatch, ExportedTrip, ExportSource} from './exportSource';

export const CATCH_PAGE_SIZE = 200;

const EXPORTS_PER_USER: RateLimit = {
  name: 'account-export',
  maxCount: 20,
  windowSeconds: 60 * 60,
};

/** Reads by pages, not by a cursor, so that a slow download holds no database connection. */
@Injectable()
export class AccountExportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly store: MediaStore,
    private readonly products: ProductsService,
    private readonly rateLimiter: RateLimiterService,
  ) {}

  async openSource(userId: string): Promise<ExportSource> {
    await this.rateLimiter.consume(EXPORTS_PER_USER, userId);
    return {
      account: await getAccount(this.dataSource.manager, userId),
      products: await this.products.listProducts(userId),
      activity: await getActivity(this.dataSource.manager, userId),
      readCatches: () => this.readCatches(userId),
      readTrips: () => this.readTrips(userId),
    };
  }

  private async *readCatches(userId: string): AsyncIterable<ExportedCatch> {
    const allSpecies = await this.dataSource.manager.find(SpeciesEntity);
    const speciesByCode = new Map(
      allSpecies.map(species => [species.code, species]),
    );
    let rows = await this.findCatchPage(userId);
    while (rows.length > 0) {
      for (const {mediaId, capturedAt, ...fields} of rows) {
        yield {
          ...fields,
          capturedAt: capturedAt.toISOString(),
          species: speciesByCode.get(fields.speciesCode ?? ''),
          openMedia: async variant =>
            mediaId ? this.openMedia({mediaId, variant}) : null,
        };
      }
      rows = await this.findCatchPage(userId, rows.at(-1));
    }
  }

  private findCatchPage(
    userId: string,
    previousRow?: CatchEntity,
  ): Promise<CatchEntity[]> {
    const query = this.dataSource
      .createQueryBuilder(CatchEntity, 'fish')
      .where({userId})
      .orderBy({'fish.capturedAt': 'ASC', 'fish.id': 'ASC'})
      .limit(CATCH_PAGE_SIZE);
    if (previousRow) {
      const {capturedAt, id} = previousRow;
      query.andWhere('(fish.capturedAt, fish.id) > (:capturedAt, :id)', {
        capturedAt,
        id,
      });
    }
    return query.getMany();
  }

  private async openMedia(key: MediaKey): Promise<Readable | null> {
    return (await this.store.getByteCount(key)) === null
      ? null
      : this.store.openReadStream(key);
  }

  private async *readTrips(userId: string): AsyncIterable<ExportedTrip> {
    const {manager} = this.dataSource;
    const keys = await manager.find(TripEntity, {
      select: {userId: true, id: true},
      where: {userId},
      order: {startedAt: 'ASC'},
    });
    for (const {id} of keys) {
      const row = await manager.findOneBy(TripEntity, {userId, id});
      if (row) {
        yield {
          ...toTrip(row),
          points: await listTripPoints(manager, userId, id),
        };
      }
    }
  }
}
