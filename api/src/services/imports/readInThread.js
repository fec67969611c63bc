import { Piscina } from 'piscina';
import { MINUTE } from '../../../../common/dates.js';
import { Refusal, tooLarge } from '../../errors.js';
import { logFailure } from '../../utils/logFailure.js';

const MOST_MEGABYTES = 512;

const startThread = () =>
  new Piscina({
    filename: new URL('readerThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEGABYTES },
  }).on('error', (error) => logFailure('Import thread', error));

let thread;

/** Runs readImport in a thread of its own, one file at a time: a long list then delays nobody's autosave, and cannot use up the memory. */
export const readInThread = async (path, options) => {
  thread ??= startThread();
  const { result, refusal } = await thread.run({ path, options }, { signal: AbortSignal.timeout(MINUTE) }).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError') throw error;
    throw tooLarge('This file holds too much to be read. An import takes up to 20,000 rows.');
  });
  if (refusal) throw new Refusal(...refusal);
  return result;
};
