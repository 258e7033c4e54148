import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {
  type BeforeApplicationShutdown,
  Inject,
  Injectable,
  type OnModuleInit,
} from '@nestjs/common';
import {RepeatingTask} from '../jobs/repeatingTask';
import {SETTINGS, type Settings} from '../settings/settings';
import {createPrivateDirectory} from './createPrivateDirectory';

const FILE_NAME_PREFIX = 'tailspan-media-';
const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const MAX_IDLE_MS = 60 * 60 * 1000;

export const createTemporaryFileName = (): string =>
  FILE_NAME_PREFIX + randomUUID();

/** Owns the local copies of media being received or measured, and removes those that a killed process left. */
@Injectable()
export class TemporaryFilesService
  implements OnModuleInit, BeforeApplicationShutdown
{
  readonly directory: string;

  private readonly cleanup = new RepeatingTask(
    TemporaryFilesService.name,
    CLEANUP_INTERVAL_MS,
    () => this.removeAbandonedFiles(),
  );

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.directory = settings.TEMPORARY_DIRECTORY;
  }

  async onModuleInit(): Promise<void> {
    await createPrivateDirectory(this.directory);
    this.cleanup.start();
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.cleanup.stop();
  }

  async runWithTemporaryPath<TResult>(
    operation: (filePath: string) => Promise<TResult>,
  ): Promise<TResult> {
    const filePath = path.resolve(this.directory, createTemporaryFileName());
    try {
      return await operation(filePath);
    } finally {
      await fs.rm(filePath, {force: true});
    }
  }

  async removeAbandonedFiles(): Promise<void> {
    const fileNames = await fs.readdir(this.directory);
    for (const fileName of fileNames) {
      const filePath = path.join(this.directory, fileName);
      // A request can finish and remove its file after the listing.
      const stats = await fs.stat(filePath).catch(() => null);
      if (
        fileName.startsWith(FILE_NAME_PREFIX) &&
        stats &&
        Date.now() - stats.mtimeMs > MAX_IDLE_MS
      ) {
        await fs.rm(filePath, {force: true});
      }
    }
  }
}
