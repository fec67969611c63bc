import { createHash } from 'node:crypto';
import { apiClient } from '../../src/utils/apiClient.js';

export const signInTo = async (url, email, password) => apiClient(url, (await apiClient(url).post('/auth/sign-in', { email, password })).token);

/** What an address answers: its data, or the checksum of a download. */
export const readAnswer = async (client, address) => {
  const { status, data, bytes } = await client.send('GET', address);
  if (status !== 200) throw new Error(`GET ${address} answered ${status}.`);
  return data ?? { sha256: createHash('sha256').update(bytes).digest('hex') };
};

/** `query` runs a statement and gives its rows. */
export const countRows = async (query, tables) =>
  Object.fromEntries(await Promise.all(tables.map(async (table) => [table, (await query(`SELECT count(*) FROM "${table}"`))[0].count])));
