import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { root } from './outdated.js';

const stopUnlessZero = (status, command) => {
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
};

/** Runs a command line in the project's folder, and stops the script if it fails. */
export const run = (command, options) => stopUnlessZero(spawnSync(command, { cwd: root, shell: true, stdio: 'inherit', ...options }).status, command);

/** Starts a script on whatever processor time is left over. Gives a function that waits for it, as `run` does. */
export const runMeanwhile = (script) => {
  const child = spawn(process.execPath, [script], { cwd: root, stdio: 'inherit' });
  os.setPriority(child.pid, os.constants.priority.PRIORITY_BELOW_NORMAL);
  process.on('exit', () => child.kill());
  const exited = once(child, 'exit');
  return async () => stopUnlessZero((await exited)[0], script);
};
