import fs from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '../../errors.js';
import { readImport } from './readImport.js';

try {
  parentPort.postMessage({ result: await readImport(fs.readFileSync(workerData.path), workerData.options) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: [error.status, error.code, error.message, error.details] });
}
