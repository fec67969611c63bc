import { isIP } from 'node:net';
import path from 'node:path';
import dotenv from 'dotenv';
import * as z from 'zod';
import { OperatorError } from './errors.js';

dotenv.config({ quiet: true });

const IN_MEMORY = 'memory://';

const wholeNumber = (least, most) => {
  const problem = `must be a whole number from ${least} to ${most}`;
  return z.string().regex(/^\d+$/, problem).transform(Number).pipe(z.number(problem).min(least, problem).max(most, problem));
};

const isDatabaseUrl = (text) => text === IN_MEMORY || (/^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@localhost/')));

const isProxyAddress = (text) => {
  const [, address, bits] = text.trim().match(/^([^/]*)(?:\/([1-9]\d*))?$/) ?? [];
  return text.trim() === 'loopback' || Number(bits ?? 1) <= { 4: 32, 6: 128 }[isIP(address)];
};

const settings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().refine(isDatabaseUrl, 'must look like postgres://user:password@host/database').optional(),
  SETUP_CODE: z.string().trim().min(1, 'must not be blank').max(200, 'must have at most 200 characters').optional(),
  TRUST_PROXY: z
    .string()
    .refine((list) => list.split(',').every(isProxyAddress), 'must be "loopback", or addresses such as 10.0.0.5 or 10.0.0.0/24, with commas between')
    .optional(),
  LOG_REQUESTS: z.stringbool('must be true or false').default(false),
  HEARTBEAT_SECONDS: wholeNumber(1, 300).default(20),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: wholeNumber(0, 1000).default(7),
});

// An empty setting is an unset one. A wrong value is never quoted, since it may hold a password.
const { data: env, error } = settings.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')));
if (error) throw new OperatorError(`The setting ${error.issues[0].path[0]} ${error.issues[0].message}.`);

const inMemory = env.DATABASE_URL === IN_MEMORY;

export const config = {
  port: env.PORT,
  host: env.HOST,
  dataDir: path.resolve(env.DATA_DIR),
  databaseUrl: env.DATABASE_URL ?? null,
  inMemory,
  embedded: !env.DATABASE_URL || inMemory,
  setupCode: env.SETUP_CODE ?? null,
  trustProxy: env.TRUST_PROXY ?? false,
  logRequests: env.LOG_REQUESTS,
  heartbeatMs: env.HEARTBEAT_SECONDS * 1000,
  backupDir: path.resolve(env.BACKUP_DIR ?? path.join(env.DATA_DIR, 'backups')),
  backupsKept: inMemory ? 0 : env.BACKUP_KEEP,
};
