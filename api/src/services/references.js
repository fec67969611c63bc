import { identifier, sql } from '../db/sql.js';
import { badInput } from '../errors.js';

/** Refuses a list of ids, sent as the field `key`, unless each is a row of `table` that meets the condition. */
export const requireExisting = async (table, ids, key, message, condition = sql`TRUE`) => {
  if (!ids?.length) return;
  const { count } = await sql`SELECT count(*) FROM ${identifier(table)} WHERE id = ANY(${ids}) AND ${condition}`.first();
  if (count !== new Set(ids).size) throw badInput({ [key]: message });
};

export const requireActiveUsers = (ids, key) => requireExisting('users', ids, key, 'One of the chosen people has no active account.', sql`active`);

/** What to add and what to take away to get from one list of ids to another. */
export const differences = (before, after) => ({
  added: after.filter((id) => !before.includes(id)),
  removed: before.filter((id) => !after.includes(id)),
});
