import fs from 'node:fs';
import { Refusal } from '../../errors.js';
import { readImport } from './readImport.js';

const read = async ({ path, options }) => {
  try {
    return { result: await readImport(fs.readFileSync(path), options) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
};

export default read;
