import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {CatchErrorCode} from '@tailspan/core/catches/catch';
import type {Request} from 'express';
import pLimit from 'p-limit';
import {DataSource, type EntityManager} from 'typeorm';
import {ApiException, IdConflictApiException} from '../http/api.exception';
import {MediaStore} from '../media/mediaStore';
import {TemporaryFilesService} from '../media/temporaryFiles.service';
import {ProductEntity} from '../products/product.entity';
import {
  type RateLimit,
  RateLimiterService,
} from '../rate-limits/rateLimiter.service';
import {lockUser, recordChange} from '../sync/changeLog';
import {CatchEntity} from './catch.entity';
import {assertCatchNotDeleted, getOwnCatch} from './catchQueries';
import {CatchWeatherService} from './catchWeather.service';
import {MeasuringService} from './measuring.service';
import {cancelMediaRemoval, scheduleMediaRemoval} from './mediaRemoval';
import {inspectUpload, receiveUpload} from './receiveUpload';

const UPLOADS_PER_USER: RateLimit = {
  name: 'catch-upload',
  maxCount: 5000,
  windowSeconds: 24 * 60 * 60,
};

// Leaves database connections and CPU for reads during a burst of uploads.
const STORING_CONCURRENCY = 3;

const UNCOMMITTED_MEDIA_LIFETIME_MS = 5 * 60 * 1000;

type NewCatch = Partial<CatchEntity> & {
  id: string;
  userId: string;
  mediaId: string;
};

/** Throws if the id was deleted or belongs to another angler. */
const isAlreadyUploaded = async (
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<boolean> => {
  await assertCatchNotDeleted(manager, userId, id);
  const existing = await manager.findOneBy(CatchEntity, {id});
  if (existing && existing.userId !== userId) {
    throw new IdConflictApiException();
  }
  return existing !== null;
};

const getProduct = async (
  manager: EntityManager,
  userId: string,
  id: string,
): Promise<ProductEntity> => {
  const product = await manager.findOneBy(ProductEntity, {userId, id});
  if (!product) {
    throw new ApiException<CatchErrorCode>(
      422,
      'product_not_found',
      'This marker is not registered',
    );
  }
  return product;
};

@Injectable()
export class CatchUploadService {
  private readonly limitConcurrency = pLimit(STORING_CONCURRENCY);

  constructor(
    private readonly dataSource: DataSource,
    private readonly store: MediaStore,
    private readonly temporaryFiles: TemporaryFilesService,
    private readonly rateLimiter: RateLimiterService,
    private readonly measuring: MeasuringService,
    private readonly catchWeather: CatchWeatherService,
  ) {}

  /** Resolves to the catch's id once its file, row and job are durable. A repeat changes nothing. */
  async uploadCatch(userId: string, request: Request): Promise<string> {
    // Taken before the body arrives, so that a slow upload does not look like a slow clock.
    const startedAt = Date.now();
    return this.temporaryFiles.runWithTemporaryPath(async filePath => {
      const {sentAt, capturedAt, ...metadata} = await receiveUpload(
        request,
        filePath,
      );
      await this.limitConcurrency(async () => {
        const {manager} = this.dataSource;
        if (await isAlreadyUploaded(manager, userId, metadata.id)) {
          return;
        }
        await this.rateLimiter.consume(UPLOADS_PER_USER, userId);
        const product = await getProduct(manager, userId, metadata.productId);
        const {mediaType, contentType} = await inspectUpload(filePath);
        await this.storeCatch(filePath, {
          ...metadata,
          userId,
          status: 'measuring',
          capturedAt: new Date(capturedAt),
          clockOffsetMs: Date.parse(sentAt) - startedAt,
          mediaId: randomUUID(),
          mediaType,
          mediaContentType: contentType,
          markerModel: product.model,
          markerSizeMm: product.knownSizeMm,
        });
      });
      return metadata.id;
    });
  }

  /**
   * The file's removal is scheduled before the file is written, and cancelled in
   * the transaction that inserts the row. A crash at any point between the two
   * therefore leaves no orphan.
   */
  private async storeCatch(filePath: string, fields: NewCatch): Promise<void> {
    const {id, userId, mediaId} = fields;
    await scheduleMediaRemoval(
      this.dataSource.manager,
      mediaId,
      UNCOMMITTED_MEDIA_LIFETIME_MS,
    );
    await this.store.writeFile({mediaId, variant: 'original'}, filePath);
    await this.dataSource.transaction(async manager => {
      await lockUser(manager, userId);
      if (await isAlreadyUploaded(manager, userId, id)) {
        await scheduleMediaRemoval(manager, mediaId);
        return;
      }
      if (!(await cancelMediaRemoval(manager, mediaId))) {
        throw new Error(`Media ${mediaId} expired before its row was inserted`);
      }
      await manager.insert(CatchEntity, fields);
      await recordChange(manager, userId, 'catch', id);
      await this.catchWeather.scheduleLookup(
        manager,
        await getOwnCatch(manager, userId, id),
      );
      await this.measuring.scheduleMeasurement(manager, userId, mediaId);
    });
  }
}
