import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import type {Runner, Task, TaskList} from 'graphile-worker';
import type {Pool} from 'pg';
import {ApiException} from '../http/api.exception';
import {describeError} from '../logging/describeError';
import {SETTINGS, type Settings} from '../settings/settings';
import {
  closeJobConnectionPool,
  createJobConnectionPool,
} from './jobConnectionPool';
import {JobLeasesService} from './jobLeases.service';
import {startQueueRunner} from './startQueueRunner';

const BACKGROUND_CONCURRENCY = 4;

/** Measuring has its own workers, so that no other job can delay it. */
export type WorkerPoolName = 'measuring' | 'background';

/** Must be idempotent: a job runs again if it throws or its process exits. */
export type JobHandler<TPayload> = (
  payload: TPayload,
  attemptNumber: number,
) => Promise<void>;

@Injectable()
export class JobRunnerService
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly logger = new Logger(JobRunnerService.name);
  private readonly taskLists: Record<WorkerPoolName, TaskList> = {
    measuring: {},
    background: {},
  };
  private readonly runners: Runner[] = [];
  private connectionPool?: Pool;
  private hasRunnerExited = false;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly leases: JobLeasesService,
  ) {}

  /** Call from onModuleInit. */
  registerHandler<TPayload>(
    name: string,
    handleJob: JobHandler<TPayload>,
    workerPoolName: WorkerPoolName = 'background',
  ): void {
    this.taskLists[workerPoolName][name] = this.createTask(handleJob);
  }

  isHealthy(): boolean {
    return !this.hasRunnerExited;
  }

  async onApplicationBootstrap(): Promise<void> {
    if (this.settings.ROLE === 'api') {
      return;
    }
    this.connectionPool = createJobConnectionPool(this.settings.DATABASE_URL);
    await this.startRunner('measuring', this.settings.MEASURING_WORKER_COUNT);
    await this.startRunner('background', BACKGROUND_CONCURRENCY);
    this.leases.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.allSettled(this.runners.map(runner => runner.stop()));
    await this.leases.stop();
    if (this.connectionPool) {
      await closeJobConnectionPool(this.connectionPool);
    }
  }

  private createTask<TPayload>(handleJob: JobHandler<TPayload>): Task {
    return async (payload, {job}) => {
      try {
        await this.leases.runWithLease(job.id, () =>
          handleJob(payload as TPayload, job.attempts),
        );
      } catch (error) {
        const description = describeError(error);
        // An ApiException is a foreseen fault, such as an unreachable weather server.
        const level = error instanceof ApiException ? 'warn' : 'error';
        this.logger[level]({
          msg: `Job ${job.task_identifier} failed`,
          error: description,
        });
        // graphile-worker logs and stores the message, so it gets none of the original.
        throw new Error(description.code ?? description.type);
      }
    };
  }

  private async startRunner(
    workerPoolName: WorkerPoolName,
    concurrency: number,
  ): Promise<void> {
    const runner = await startQueueRunner({
      pgPool: this.connectionPool,
      taskList: this.taskLists[workerPoolName],
      concurrency,
    });
    const markExited = () => {
      this.hasRunnerExited = true;
    };
    runner.promise.then(markExited, markExited);
    this.runners.push(runner);
  }
}
