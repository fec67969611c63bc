import path from 'node:path';
import { formatBytes } from '../../../common/files.js';
import { runTask } from '../services/operatorTasks.js';
import { progressPrinter } from '../utils/progressPrinter.js';

export const run = async (archive) => {
  const { file, bytes } = await runTask({ task: 'backup', target: archive && path.resolve(archive) }, progressPrinter());
  console.log(`The backup is complete (${formatBytes(bytes)}): ${file}`);
};
