import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {Inject, Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import {
  getFailedFields,
  getMeasuredFields,
} from '@tailspan/core/catches/catchRules';
import {DataSource, type EntityManager} from 'typeorm';
import {enqueueJob} from '../jobs/jobQueue';
import {JobRunnerService} from '../jobs/jobRunner.service';
import {describeError} from '../logging/describeError';
import {MediaStore} from '../media/mediaStore';
import {TemporaryFilesService} from '../media/temporaryFiles.service';
import {findGirthRatios} from '../species/speciesQueries';
import {lockUsers} from '../sync/changeLog';
import {
  type Measurement,
  type Measurer,
  type MeasureResult,
  MeasuringCrashError,
} from '../vision/measurer';
import {CatchEntity} from './catch.entity';
import {updateCatch} from './catchQueries';
import {MediaRemovalService} from './mediaRemoval.service';

/** The injection token of the Measurer, which the entry point supplies. */
export const MEASURER = Symbol('MEASURER');

const MEASURE_JOB = 'measure_catch';

const LOWEST_PRIORITY = 1000;

/** One crash may have another cause, such as a lack of memory; this many are attributed to the file. */
const MAX_CRASH_COUNT = 3;

interface MeasurePayload {
  mediaId: string;
}

@Injectable()
export class MeasuringService implements OnModuleInit {
  private readonly logger = new Logger(MeasuringService.name);

  constructor(
    @Inject(MEASURER) private readonly measurer: Measurer,
    private readonly dataSource: DataSource,
    private readonly store: MediaStore,
    private readonly temporaryFiles: TemporaryFilesService,
    private readonly mediaRemoval: MediaRemovalService,
    private readonly jobRunner: JobRunnerService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler<MeasurePayload>(
      MEASURE_JOB,
      ({mediaId}) =>
        // The removal covers a failed catch, and images written after a deletion.
        this.measureCatch(mediaId).finally(() =>
          this.mediaRemoval.removeUnreferencedMedia(mediaId),
        ),
      'measuring',
    );
  }

  /** The priority is the angler's backlog, so one angler's hundredth upload waits behind another's first. */
  async scheduleMeasurement(
    manager: EntityManager,
    userId: string,
    mediaId: string,
  ): Promise<void> {
    const backlogCount = await manager.countBy(CatchEntity, {
      userId,
      status: 'measuring',
    });
    await enqueueJob(manager, MEASURE_JOB, {mediaId} satisfies MeasurePayload, {
      priority: Math.min(backlogCount, LOWEST_PRIORITY),
    });
  }

  /** Only a fault of the file fails a catch. Any other error retries the job. */
  private async measureCatch(mediaId: string): Promise<void> {
    const row = await this.findUnmeasuredCatch(
      this.dataSource.manager,
      mediaId,
    );
    if (!row) {
      return;
    }
    const result = await this.measureOriginal(mediaId, row).catch(error =>
      this.convertRepeatedCrash(row, error),
    );
    if (result.status === 'measured') {
      for (const variant of ['picture', 'overlay', 'thumbnail'] as const) {
        await this.store.writeBytes({mediaId, variant}, result.images[variant]);
      }
    }
    await this.commitResult(row.userId, mediaId, result);
  }

  private findUnmeasuredCatch(
    manager: EntityManager,
    mediaId: string,
  ): Promise<CatchEntity | null> {
    return manager.findOneBy(CatchEntity, {mediaId, status: 'measuring'});
  }

  private measureOriginal(
    mediaId: string,
    {markerModel, markerSizeMm}: CatchEntity,
  ): Promise<MeasureResult> {
    return this.temporaryFiles.runWithTemporaryPath(async filePath => {
      await pipeline(
        await this.store.openReadStream({mediaId, variant: 'original'}),
        createWriteStream(filePath),
      );
      return this.measurer.measure({filePath, markerModel, markerSizeMm});
    });
  }

  /** Counts crashes apart from the job's attempts, which outages raise too. Rethrows until MAX_CRASH_COUNT. */
  private async convertRepeatedCrash(
    {id, measuringCrashCount}: CatchEntity,
    error: unknown,
  ): Promise<MeasureResult> {
    if (!(error instanceof MeasuringCrashError)) {
      throw error;
    }
    const crashCount = measuringCrashCount + 1;
    await this.dataSource.manager.update(
      CatchEntity,
      {id},
      {measuringCrashCount: crashCount},
    );
    if (crashCount < MAX_CRASH_COUNT) {
      throw error;
    }
    this.logger.error({
      msg: `A catch failed after ${crashCount} measuring crashes`,
      error: describeError(error),
    });
    return {status: 'failed', failReason: 'unreadable_media'};
  }

  /** Reads the row again under the lock: it may have been edited, deleted, or measured by another run. */
  private commitResult(
    userId: string,
    mediaId: string,
    result: MeasureResult,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockUsers(manager, [userId]);
      const row = await this.findUnmeasuredCatch(manager, mediaId);
      if (row) {
        const fields =
          result.status === 'measured'
            ? await this.getMeasuredColumns(manager, row, result)
            : {...getFailedFields(result.failReason), mediaId: null};
        await updateCatch(manager, row, fields);
      }
    });
  }

  private async getMeasuredColumns(
    manager: EntityManager,
    row: CatchEntity,
    measurement: Measurement,
  ): Promise<Partial<CatchEntity>> {
    const girthRatios = await findGirthRatios(
      manager,
      measurement.species.map(({code}) => code).concat(row.speciesCode ?? []),
    );
    return {
      ...getMeasuredFields(row, measurement, code => girthRatios.get(code)),
      fingerprint: measurement.fingerprint,
    };
  }
}
