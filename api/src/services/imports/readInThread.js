import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal, tooLarge } from '../../errors.js';

const MOST_MEGABYTES = 512;
const MOST_MS = 60_000;

const read = async (path, options) => {
  const thread = new Worker(new URL('readerThread.js', import.meta.url), {
    workerData: { path, options },
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEGABYTES },
  });
  try {
    const [{ result, refusal }] = await once(thread, 'message', { signal: AbortSignal.timeout(MOST_MS) });
    if (refusal) throw new Refusal(...refusal);
    return result;
  } catch (error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.code !== 'ABORT_ERR') throw error;
    throw tooLarge('This file holds too much to be read. An import takes up to 20,000 rows.');
  } finally {
    await thread.terminate();
  }
};

let previous = Promise.resolve();

/** Runs readImport in a thread of its own, one file at a time: a long list then delays nobody's autosave, and cannot use up the memory. */
export const readInThread = (path, options) => {
  const reading = previous.then(() => read(path, options));
  previous = reading.then(
    () => {},
    () => {}
  );
  return reading;
};
