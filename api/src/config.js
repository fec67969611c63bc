import path from 'node:path';
import dotenv from 'dotenv';

dotenv.config({ quiet: true });

const { env } = process;
const databaseUrl = env.DATABASE_URL || null;
const inMemory = databaseUrl === 'memory://';

export const config = {
  port: Number(env.PORT || 3000),
  host: env.HOST || '127.0.0.1',
  dataDir: path.resolve(env.DATA_DIR || 'data'),
  databaseUrl,
  inMemory,
  embedded: !databaseUrl || inMemory,
  setupCode: env.SETUP_CODE || null,
  trustProxy: env.TRUST_PROXY || false,
  logRequests: env.LOG_REQUESTS === 'true',
};
