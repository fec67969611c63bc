import fs from 'node:fs';

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export const syncToDisk = (target) => {
  const isFolder = fs.statSync(target).isDirectory();
  // Windows cannot open a folder, and journals its names by itself.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(target, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
};
