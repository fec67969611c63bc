import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '..');

const filesIn = (source) =>
  fs.statSync(source).isDirectory() ? fs.readdirSync(source).flatMap((name) => filesIn(path.join(source, name))) : [source];

const fingerprint = (sources) =>
  sources
    .flatMap((source) => filesIn(path.join(root, source)))
    .reduce((hash, file) => hash.update(path.relative(root, file)).update(fs.readFileSync(file)), createHash('sha256'))
    .digest('hex');

/** Runs `make` unless `stamp` says that it has already run on exactly these sources. */
export const whenOutdated = async ({ sources, stamp }, make) => {
  const stampFile = path.join(root, stamp);
  const current = fingerprint(sources);
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === current) return;
  await make();
  fs.writeFileSync(stampFile, current);
};
