import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PREFIX = 'social-work-test-';

/** A new folder, named after this process so that a later run can tell whether it is still in use. */
export const temporaryFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), `${PREFIX}${process.pid}-`));

const hasEnded = (pid) => {
  try {
    return !process.kill(pid, 0);
  } catch ({ code }) {
    return code === 'ESRCH';
  }
};

/** Removes what interrupted runs have left. */
export const removeAbandonedFolders = () => {
  for (const name of fs.readdirSync(os.tmpdir())) {
    const [, pid] = name.match(new RegExp(`^${PREFIX}(\\d+)-`)) ?? [];
    if (pid && hasEnded(Number(pid))) fs.rmSync(path.join(os.tmpdir(), name), { recursive: true, force: true });
  }
};
