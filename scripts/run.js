import { spawnSync } from 'node:child_process';
import { root } from './outdated.js';

/** Runs a command line in the project's folder, and stops the script if it fails. */
export const run = (command, options) => {
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit', ...options });
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
};
