import {Logger} from '@nestjs/common';
import {Logger as GraphileLogger} from 'graphile-worker';

const logger = new Logger('JobQueue');

/** Forwards problems only, and without their metadata, which holds payloads and raw errors. */
export const jobQueueLogger = new GraphileLogger(() => (level, message) => {
  if (level === 'error' || level === 'warning') {
    logger.warn(message);
  }
});
