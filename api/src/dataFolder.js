import fs from 'node:fs';
import path from 'node:path';
import { config } from './config.js';

const ownNames = /^(backups|control.*|database.*|files|incoming|lock|lost\+found|snapshot)$/;

export const filesFolder = path.join(config.dataDir, 'files');

/** Makes the data folder, and everything that this process writes from now on, its owner's alone. */
export const prepareDataFolder = () => {
  process.umask(0o077);
  fs.mkdirSync(config.dataDir, { recursive: true });
  // A folder that also holds other things, such as /srv, is not ours to close.
  if (fs.readdirSync(config.dataDir).every((name) => ownNames.test(name))) fs.chmodSync(config.dataDir, 0o700);
};
