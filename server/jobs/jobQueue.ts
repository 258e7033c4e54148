import type {EntityManager} from 'typeorm';

// The column's maximum. With the queue's default of 25, an outage of four days would abandon a job.
const MAX_ATTEMPT_COUNT = 32_767;

export interface JobOptions {
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Lower runs first; the default is 0. */
  priority?: number;
  delayMs?: number;
}

/** Adds a job in the manager's transaction, so that it runs only if that commits. */
export const enqueueJob = async (
  manager: EntityManager,
  name: string,
  payload: object,
  {key, priority = 0, delayMs = 0}: JobOptions = {},
): Promise<void> => {
  await manager.query(
    `SELECT 1 FROM graphile_worker.add_job(
       $1, $2::json, job_key => $3, priority => $4, max_attempts => ${MAX_ATTEMPT_COUNT},
       run_at => now() + $5 * interval '1 millisecond'
     )`,
    [name, JSON.stringify(payload), key ?? null, priority, delayMs],
  );
};

/** Adds a job for each payload, in one statement of the manager's transaction. */
export const enqueueJobs = async (
  manager: EntityManager,
  name: string,
  payloads: object[],
  {priority = 0}: Pick<JobOptions, 'priority'> = {},
): Promise<void> => {
  const jobSpecs = payloads.map(payload => ({
    identifier: name,
    payload,
    priority,
    max_attempts: MAX_ATTEMPT_COUNT,
  }));
  await manager.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)
     ))`,
    [JSON.stringify(jobSpecs)],
  );
};

/** Removes the job with this key. Returns false if it has already started or finished. */
export const cancelJob = async (
  manager: EntityManager,
  key: string,
): Promise<boolean> => {
  const [job] = await manager.query<Array<{attempts: number | null}>>(
    'SELECT attempts FROM graphile_worker.remove_job($1)',
    [key],
  );
  return job?.attempts === 0;
};
