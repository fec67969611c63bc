import fs from 'node:fs/promises';
import path from 'node:path';

/** For work on a file that may be deleted at any moment. Gives undefined if it was. */
export const unlessGone = (work) => work.catch((error) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)));

/** Everything under a folder, each folder before its content, as `{ name, isFolder }` with `/` in the names. */
export const listFolder = async (root, inner = '') => {
  const found = [];
  for (const entry of (await unlessGone(fs.readdir(path.join(root, inner), { withFileTypes: true }))) ?? []) {
    // It belongs to the file system, at the top of a mounted disk.
    if (entry.name === 'lost+found') continue;
    const name = path.posix.join(inner, entry.name);
    found.push([{ name, isFolder: entry.isDirectory() }], entry.isDirectory() ? await listFolder(root, name) : []);
  }
  return found.flat();
};

export const listFiles = async (root) => (await listFolder(root)).filter(({ isFolder }) => !isFolder).map(({ name }) => name);
