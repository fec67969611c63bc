import { badInput } from '../errors.js';
import { allOf, joinSql, sql } from './sql.js';

const DEFAULT_PAGE_ROWS = 50;

/** What a list route returns. */
export class Page {
  constructor(data, next = null) {
    this.data = data;
    this.next = next;
  }

  map(change) {
    return new Page(this.data.map(change), this.next);
  }
}

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const decodeCursor = (cursor, length) => {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length && values.every((value) => typeof value !== 'object')) return values;
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  throw badInput({ cursor: 'Cursor is not one that this list gave out.' });
};

/**
 * One page of `select` (a statement up to its WHERE), continuing after the cursor.
 * A `select` that merges several lists is a function of `ending(condition)`, with which it cuts each of them to one page.
 * `order` maps the selected columns that order the list to their expressions. None may be null, and the last is unique.
 */
export const readPage = async ({ select, where, order, descending = false, replan }, { limit = DEFAULT_PAGE_ROWS, cursor }) => {
  const keys = Object.keys(order);
  const columns = Object.values(order);
  const [comparison, direction] = descending ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  const afterCursor =
    cursor && sql`(${joinSql(columns)}) ${comparison} (${joinSql(decodeCursor(cursor, keys.length).map((value) => sql`${value}`))})`;
  const ordering = joinSql(columns.map((column) => sql`${column} ${direction}`));

  const ending = (condition) => sql`WHERE ${allOf(condition, afterCursor)} ORDER BY ${ordering} LIMIT ${limit + 1}`;
  const rows = await sql`${typeof select === 'function' ? select(ending) : select} ${ending(where)}`.all({ replan });
  if (rows.length <= limit) return new Page(rows);
  return new Page(rows.slice(0, limit), encodeCursor(keys.map((key) => rows[limit - 1][key])));
};
