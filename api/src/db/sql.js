import { sequelize } from './sequelize.js';
import { currentTransaction } from './transaction.js';

const MOST_PREPARED_STATEMENTS = 1000;
const statementNames = new Map();

const statementName = (text) => {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED_STATEMENTS) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
};

const withConnection = async (work) => {
  const transaction = currentTransaction();
  if (transaction) return work(transaction.connection);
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
  async all({ replan = false } = {}) {
    const values = [];
    const text = this.render(values);
    const { rows } = await withConnection((connection) => connection.query({ text, values, name: replan ? undefined : statementName(text) }));
    return rows;
  }

  async first() {
    return (await this.all())[0];
  }

  async run() {
    await this.all();
  }
}

/** A statement or a fragment of one. Values become bound parameters, and fragments nest. */
export const sql = (strings, ...parts) => new Statement(strings, parts);

export const identifier = (...names) => new Statement([names.map((name) => `"${name.replaceAll('"', '""')}"`).join('.')], []);

export const joinSql = (fragments, separator = ', ') => new Statement([...fragments.map((_, index) => (index ? separator : '')), ''], fragments);

const combine = (conditions, operator, otherwise) => {
  const present = conditions.filter(Boolean).map((condition) => sql`(${condition})`);
  return present.length ? sql`(${joinSql(present, operator)})` : otherwise;
};

/** These skip what is falsy, so a condition can be written as `filter && sql`…``. */
export const allOf = (...conditions) => combine(conditions, ' AND ', sql`TRUE`);
export const anyOf = (...conditions) => combine(conditions, ' OR ', sql`FALSE`);
