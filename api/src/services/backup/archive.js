// An archive is a tar file: manifest.json, tables/<table>/<number>.json.gz, files/…, and last a checksum of all these.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import tar from 'tar-stream';
import { OperatorError } from '../../errors.js';

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
const CHECKSUM = 'checksum.sha256';

export const packRows = (json) => promisify(zlib.gzip)(json, { level: 3 });

export const unpackRows = async (bytes) => (await promisify(zlib.gunzip)(bytes)).toString();

const addToHash = (hash, { name, content }) => hash.update(`${name}\0${content.length}\0`).update(content);

/** Writes `entries`, an iterable of `{ name, content }`, holding one of them in memory at a time. */
export const writeArchive = async (file, entries) => {
  const archive = tar.pack();
  const hash = createHash('sha256');
  const add = promisify((name, content, done) => archive.entry({ name, mode: 0o600 }, content, done));
  const fill = async () => {
    for await (const entry of entries) {
      addToHash(hash, entry);
      await add(entry.name, entry.content);
    }
    await add(CHECKSUM, hash.digest('hex'));
    archive.finalize();
  };
  await Promise.all([pipeline(archive, fs.createWriteStream(file, { mode: 0o600 })), fill()]);
};

const isPlainPath = (name) => name.split('/').every((part) => /^[^\\:]+$/.test(part) && !/^\.\.?$/.test(part));

const readEntries = async function* (file, damaged) {
  const archive = tar.extract();
  const source = fs.createReadStream(file).on('error', (error) => archive.destroy(error));
  source.pipe(archive);
  try {
    for await (const entry of archive) {
      const { name, type } = entry.header;
      if (type !== 'file' || !isPlainPath(name)) throw damaged;
      const chunks = [];
      for await (const bytes of entry) chunks.push(bytes);
      yield { name, content: Buffer.concat(chunks) };
    }
  } catch (error) {
    throw error.syscall ? error : damaged;
  } finally {
    source.destroy();
  }
};

/** Gives each entry as `{ name, content }`, and throws at the end unless all of it is as it was written. */
export const readArchive = async function* (file) {
  const damaged = new OperatorError(`${file} is damaged, or is not a backup. Nothing was restored.`);
  const hash = createHash('sha256');
  let isFirst = true;
  let checksum;
  for await (const entry of readEntries(file, damaged)) {
    if (checksum || isFirst !== (entry.name === MANIFEST)) throw damaged;
    isFirst = false;
    if (entry.name === CHECKSUM) checksum = entry.content;
    else {
      addToHash(hash, entry);
      yield entry;
    }
  }
  if (checksum?.toString() !== hash.digest('hex')) throw damaged;
};
