import { importFolder } from '../utils/importFolder.js';
import { logFailure } from '../utils/logFailure.js';

/** Runs each module in jobs/, which exports `everyMs` and `run`, never two runs of one job at once. Gives a function that stops them. */
export const startJobs = async () => {
  const running = new Map();
  const start = ({ name, run }) => {
    if (running.has(name)) return;
    const finished = run().catch((error) => logFailure(`Job ${name}`, error));
    running.set(
      name,
      finished.finally(() => running.delete(name))
    );
  };
  const timers = (await importFolder('jobs')).map((job) => setInterval(start, job.everyMs, job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
};
