import { tryLock } from '../db/locks.js';
import { importFolder } from '../utils/importFolder.js';
import { logFailure } from '../utils/logFailure.js';

/**
 * Runs each module in jobs/, which exports `everyMs` and `run({ signal })`, never two runs of one job at once.
 * Of several processes on one database only one does, and another takes over when it is gone. Gives a function that stops them.
 */
export const startJobs = async () => {
  const running = new Map();
  const stopping = new AbortController();
  let lock;
  let attempt;

  const takeLock = async () => {
    await lock?.release();
    // While the database is away no job can run, and the requests that fail say so in the log.
    lock = await tryLock('jobs').catch(() => null);
  };

  const isInCharge = async () => {
    if (!lock || lock.lost.aborted) await (attempt ??= takeLock().finally(() => (attempt = null)));
    return Boolean(lock);
  };

  const runOnce = async ({ name, run }) => {
    try {
      if (await isInCharge()) await run({ signal: stopping.signal });
    } catch (error) {
      logFailure(`Job ${name}`, error);
    }
    running.delete(name);
  };

  const start = (job) => running.has(job.name) || running.set(job.name, runOnce(job));
  const timers = (await importFolder('jobs')).map((job) => setInterval(start, job.everyMs, job));

  return async () => {
    timers.forEach(clearInterval);
    stopping.abort();
    await Promise.all(running.values());
    await lock?.release();
  };
};
