import fs from 'node:fs/promises';

const MOST_RESERVED_BYTES = 1024 ** 3;

/** How much may be written to a folder's disk. A tenth of it, or 1 GB if that is less, stays free for the database. */
export const spareBytes = async (folder) => {
  const { bavail, blocks, bsize } = await fs.statfs(folder);
  return bavail * bsize - Math.min(MOST_RESERVED_BYTES, (blocks * bsize) / 10);
};
