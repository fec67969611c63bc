import path from 'node:path';
import { runTask } from '../services/operatorTasks.js';
import { progressPrinter } from '../utils/progressPrinter.js';

export const run = async (archive) => {
  const { file, bytes } = await runTask({ task: 'backup', target: archive && path.resolve(archive) }, progressPrinter());
  console.log(`The backup is complete (${(bytes / 1024 ** 2).toFixed(1)} MB): ${file}`);
};
