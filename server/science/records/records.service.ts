import {randomUUID} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {isGrantedSince} from '@tailspan/core/science/consent';
import type {
  DeletionResult,
  LookupResult,
  RecordRequest,
  RecordResult,
} from '@tailspan/core/science/recordRequests';
import {
  deriveRecordValues,
  type RecordValues,
} from '@tailspan/core/science/scienceRecord';
import {hashSecret} from '@tailspan/core/science/withdrawalToken';
import {Any, DataSource, type EntityManager} from 'typeorm';
import type {CatchEntity} from '../../catches/catch.entity';
import {getOwnCatch} from '../../catches/catchQueries';
import {lockUser} from '../../sync/changeLog';
import {getConsent} from '../consent/consentQueries';
import {ScienceException} from '../science.exception';
import {ScienceRecordEntity} from './scienceRecord.entity';
import {SharedCatchEntity} from './sharedCatch.entity';

/** Takes the earliest evidence, so that a fast phone clock cannot move a catch into the consent period. */
const getEarliestCaptureMs = ({
  capturedAt,
  clockOffsetMs,
  createdAt,
}: CatchEntity): number =>
  Math.min(
    capturedAt.getTime(),
    capturedAt.getTime() - clockOffsetMs,
    createdAt.getTime(),
  );

/** Keeps a token's indexes free of gaps, so that a search from index 0 finds every record. */
const insertRecord = async (
  manager: EntityManager,
  values: RecordValues,
  {secretHash, previousSecretHash}: RecordRequest,
): Promise<void> => {
  if (
    previousSecretHash &&
    !(await manager.existsBy(ScienceRecordEntity, {
      secretHash: previousSecretHash,
    }))
  ) {
    throw new ScienceException('secret_out_of_sequence');
  }
  const {raw: insertedRows} = await manager
    .createQueryBuilder()
    .insert()
    .into(ScienceRecordEntity)
    .values({...values, id: randomUUID(), secretHash})
    .orIgnore()
    .returning('id')
    .execute();
  if (insertedRows.length === 0) {
    throw new ScienceException('secret_out_of_sequence');
  }
};

@Injectable()
export class RecordsService {
  constructor(private readonly dataSource: DataSource) {}

  createRecord(userId: string, request: RecordRequest): Promise<RecordResult> {
    const {catchId} = request;
    return this.dataSource.transaction(async manager => {
      // A withdrawal takes the same lock, so no record commits after one.
      await lockUser(manager, userId);
      const fish = await getOwnCatch(manager, userId, catchId);
      const consent = await getConsent(manager, userId);
      if (!isGrantedSince(consent, getEarliestCaptureMs(fish))) {
        throw new ScienceException('consent_required');
      }
      if (await manager.existsBy(SharedCatchEntity, {catchId})) {
        return {isCreated: false};
      }
      const values = deriveRecordValues({
        ...fish,
        capturedAt: fish.capturedAt.toISOString(),
      });
      if (!values) {
        throw new ScienceException('catch_not_shareable');
      }
      await insertRecord(manager, values, request);
      await manager.insert(SharedCatchEntity, {catchId});
      return {isCreated: true};
    });
  }

  async findUsedHashes(secretHashes: string[]): Promise<LookupResult> {
    const rows = await this.dataSource.manager.findBy(ScienceRecordEntity, {
      secretHash: Any(secretHashes),
    });
    return {usedHashes: rows.map(row => row.secretHash)};
  }

  async deleteRecords(secrets: string[]): Promise<DeletionResult> {
    const {affected} = await this.dataSource.manager.delete(
      ScienceRecordEntity,
      {
        secretHash: Any(secrets.map(hashSecret)),
      },
    );
    return {deletedCount: affected ?? 0};
  }
}
