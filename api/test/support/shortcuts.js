// Preloaded into a server whose data is thrown away. A server on a data folder that its caller gives runs without it.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { PGlite } from '@electric-sql/pglite';

// A hash names its own cost, so checking a password gets as cheap as hashing it.
const argon2 = createRequire(import.meta.url)('@node-rs/argon2');
const { hash } = argon2;
argon2.hash = (password) => hash(password, { memoryCost: 64, timeCost: 1 });

const create = PGlite.create.bind(PGlite);
PGlite.create = (options) => create({ ...options, loadDataDir: new Blob([fs.readFileSync(process.env.PREPARED_DUMP)]) });
