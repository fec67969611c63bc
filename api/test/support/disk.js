// Loaded in the server's process, to watch its disk or to stand in for a full one.
import fs from 'node:fs';
import path from 'node:path';

const { fdatasyncSync, fsyncSync } = fs;
const { statfs } = fs.promises;

let synced = [];

export const watchSyncs = () => {
  synced = [];
  const noting = (sync) => (descriptor) => {
    synced.push(fs.fstatSync(descriptor).ino);
    sync(descriptor);
  };
  Object.assign(fs, { fdatasyncSync: noting(fdatasyncSync), fsyncSync: noting(fsyncSync) });
};

/** How often something inside a folder was synced since `watchSyncs`. */
export const countSyncs = (folder) => {
  const inside = new Set(fs.readdirSync(folder, { recursive: true }).map((name) => fs.statSync(path.join(folder, name)).ino));
  return synced.filter((inode) => inside.has(inode)).length;
};

/** Makes the disk report that it has no space left, or its real state again. Writes still succeed. */
export const reportFullDisk = (isFull) => {
  fs.promises.statfs = isFull ? async (folder) => ({ ...(await statfs(folder)), bavail: 0 }) : statfs;
};

/** From now on every write of the embedded database fails, as on a disk without a free block. */
export const failWrites = () => {
  const { writeSync } = fs;
  fs.writeSync = (descriptor, ...rest) => {
    if (fs.fstatSync(descriptor).isFile()) throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    return writeSync(descriptor, ...rest);
  };
};
