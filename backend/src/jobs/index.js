import cron from 'node-cron';
import { cleanupJob } from './cleanupJob.js';
import { reconciliationJob } from './reconciliationJob.js';
import { reminderJob } from './reminderJob.js';

/**
 * Every server process runs every job, so a job must be idempotent.
 *
 * @typedef {object} Job
 * @property {string} name
 * @property {string} schedule A cron expression, in Taipei time.
 * @property {(services: object, signal?: AbortSignal) => Promise<void>} run `signal` aborts at shutdown.
 */

/** @type {Job[]} */
export const JOBS = [cleanupJob, reconciliationJob, reminderJob];

export function scheduleJobs({ services, logger }) {
  const abortController = new AbortController();
  const latestRuns = new Map();

  function runJob(job) {
    const run = job
      .run(services, abortController.signal)
      .catch((error) => logger.error({ error, job: job.name }, 'job failed'));
    latestRuns.set(job, run);
    return run;
  }

  const options = { timezone: 'Asia/Taipei', noOverlap: true, suppressMissedWarning: true, logger };
  const tasks = JOBS.map((job) => cron.schedule(job.schedule, () => runJob(job), { ...options, name: job.name }));

  return {
    /** Resolves once the running jobs have finished. */
    async stop() {
      abortController.abort();
      await Promise.all(tasks.map((task) => task.destroy()));
      await Promise.all(latestRuns.values());
    },
  };
}
