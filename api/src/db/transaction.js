import DataLoader from 'dataloader';
import { config } from '../config.js';
import { currentTransaction, withinTransaction } from './context.js';
import { sequelize } from './sequelize.js';
import { identifier, joinSql, sql } from './sql.js';

const pool = sequelize.connectionManager;

// PostgreSQL lets commits share one wait for the disk. The embedded database has a single session, so that is done here:
// its commits do not wait, and nobody is answered before one flush has covered them all.
const sharesFlushes = config.embedded && !config.inMemory;
const BEGIN = sharesFlushes ? 'BEGIN; SET LOCAL synchronous_commit = off' : 'BEGIN';

const flushes = new DataLoader(
  async (waiting) => {
    await sql`SELECT pg_logical_emit_message(false, 'flush', '', true)`.run();
    return waiting;
  },
  { cache: false, batchScheduleFn: setImmediate }
);

// A SELECT inside WITH runs only as far as it is read, so every part's rows are counted.
const asOneStatement = (statements) => {
  const names = statements.map((_, index) => identifier(`part${index}`));
  const parts = statements.map((statement, index) => sql`${names[index]} AS MATERIALIZED (${statement})`);
  return sql`WITH ${joinSql(parts)} SELECT ${joinSql(
    names.map((name) => sql`(SELECT count(*) FROM ${name})`),
    ' + '
  )}`;
};

/** Writes now what `withCommit` has collected, for a statement that must come after it. */
export const writeCollected = async () => {
  const collected = currentTransaction()?.collected;
  if (!collected?.size) return;
  const statements = [...collected].map(([statementFor, items]) => statementFor(items));
  collected.clear();
  await asOneStatement(statements).run();
};

/**
 * Collects `item` for `statementFor(items)`, which is a SELECT or has RETURNING. Just before the commit all such statements
 * are sent as one, so none may depend on another. Outside a transaction the item is written at once.
 */
export const withCommit = async (statementFor, item) => {
  const collected = currentTransaction()?.collected;
  if (!collected) return statementFor([item]).run();
  if (!collected.has(statementFor)) collected.set(statementFor, []);
  collected.get(statementFor).push(item);
};

// What is sent in the same tick travels together.
const inOnePacket = ({ connection: { stream } }) => {
  if (config.embedded) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
};

const runAndCommit = async (connection, work) => {
  inOnePacket(connection);
  const begun = connection.query(BEGIN);
  begun.catch(() => {});
  const result = await work();
  await begun;
  inOnePacket(connection);
  const [, { command }] = await Promise.all([writeCollected(), connection.query('COMMIT')]);
  if (command !== 'COMMIT') throw new Error('The transaction went on after a failed statement.');
  return result;
};

/** Runs `work` in a transaction, joining the current one if there is one. Keep slow work such as hashing outside. */
export const inTransaction = async (work) => {
  if (currentTransaction()) return work();
  const connection = await pool.getConnection();
  const transaction = { connection, collected: new Map() };
  let isUsable = true;
  try {
    return await withinTransaction(transaction, () => runAndCommit(connection, work));
  } catch (error) {
    transaction.isOver = true;
    await connection.query('ROLLBACK').catch(() => (isUsable = false));
    throw error;
  } finally {
    transaction.isOver = true;
    if (isUsable) pool.releaseConnection(connection);
    else await pool.destroyConnection(connection);
    // After a refusal too: "changed since you opened it" tells of another's commit.
    if (sharesFlushes && isUsable) await flushes.load(true);
  }
};
