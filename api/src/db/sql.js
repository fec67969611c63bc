import pg from 'pg';
import { currentTransaction } from './context.js';
import { sequelize } from './sequelize.js';

const MOST_PREPARED_STATEMENTS = 1000;
const statementNames = new Map();

const statementName = (text) => {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
};

// Given as an object, each statement's settings would be copied property by property, at a cost that shows under load.
const send = (connection, text, values, name) =>
  new Promise((resolve, reject) => {
    const query = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result.rows)));
    query.name = name;
    connection.query(query);
  });

const withOwnConnection = async (work) => {
  const connection = await sequelize.connectionManager.getConnection();
  try {
    return await work(connection);
  } finally {
    sequelize.connectionManager.releaseConnection(connection);
  }
};

class Statement {
  constructor(strings, parts) {
    this.strings = strings;
    this.parts = parts;
  }

  render(values) {
    return this.parts.reduce(
      (text, part, index) => text + (part instanceof Statement ? part.render(values) : `$${values.push(part)}`) + this.strings[index + 1],
      this.strings[0]
    );
  }

  /** Statements are prepared once per connection. `replan` is for those whose best plan depends on their values. */
  all({ replan = false } = {}) {
    const values = [];
    const text = this.render(values);
    const sendOn = (connection) => send(connection, text, values, replan ? undefined : statementName(text));
    const transaction = currentTransaction();
    return transaction ? sendOn(transaction.connection) : withOwnConnection(sendOn);
  }

  first() {
    return this.all().then(([row]) => row);
  }

  run() {
    return this.all().then(() => {});
  }
}

/** A statement or a fragment of one. Values become bound parameters, and fragments nest. */
export const sql = (strings, ...parts) => new Statement(strings, parts);

const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

export const identifier = (...names) => new Statement([names.map(quoted).join('.')], []);

/** Columns with commas between them, of a table if one is named. */
export const columnList = (keys, table) => new Statement([keys.map((key) => (table ? `${quoted(table)}.` : '') + quoted(key)).join(', ')], []);

export const joinSql = (fragments, separator = ', ') => new Statement([...fragments.map((_, index) => (index ? separator : '')), ''], fragments);

const combine = (conditions, operator, otherwise) => {
  const present = conditions.filter(Boolean).map((condition) => sql`(${condition})`);
  return present.length ? sql`(${joinSql(present, operator)})` : otherwise;
};

/** These skip what is falsy, so a condition can be written as `filter && sql`…``. */
export const allOf = (...conditions) => combine(conditions, ' AND ', sql`TRUE`);
export const anyOf = (...conditions) => combine(conditions, ' OR ', sql`FALSE`);
