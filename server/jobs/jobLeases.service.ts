import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {RepeatingTask} from './repeatingTask';

const RENEWAL_INTERVAL_MS = 1000;
const LEASE_DURATION = '5 seconds';

/**
 * graphile-worker frees the jobs of a crashed worker only after four hours. Each
 * process therefore renews a lease on the jobs that it is running, and unlocks
 * any job whose lease has expired.
 */
@Injectable()
export class JobLeasesService {
  private readonly runningJobIds = new Set<string>();

  private readonly maintenance = new RepeatingTask(
    JobLeasesService.name,
    RENEWAL_INTERVAL_MS,
    async () => {
      await this.renewLeases();
      await this.unlockAbandonedJobs();
    },
  );

  constructor(private readonly dataSource: DataSource) {}

  start(): void {
    this.maintenance.start();
  }

  stop(): Promise<void> {
    return this.maintenance.stop();
  }

  async runWithLease(
    jobId: string,
    runJob: () => Promise<void>,
  ): Promise<void> {
    this.runningJobIds.add(jobId);
    try {
      await runJob();
    } finally {
      this.runningJobIds.delete(jobId);
    }
  }

  private async renewLeases(): Promise<void> {
    if (this.runningJobIds.size > 0) {
      await this.dataSource.query(
        `INSERT INTO job_leases (job_id, expires_at)
         SELECT unnest($1::bigint[]), now() + $2::interval
         ON CONFLICT (job_id) DO UPDATE SET expires_at = excluded.expires_at`,
        [[...this.runningJobIds], LEASE_DURATION],
      );
    }
  }

  private async unlockAbandonedJobs(): Promise<void> {
    await this.dataSource.query(
      `WITH expired AS (DELETE FROM job_leases WHERE expires_at < now())
       SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
       FROM graphile_worker.jobs
       WHERE locked_at < now() - $1::interval
         AND id NOT IN (SELECT job_id FROM job_leases WHERE expires_at >= now())
       HAVING count(*) > 0`,
      [LEASE_DURATION],
    );
  }
}
