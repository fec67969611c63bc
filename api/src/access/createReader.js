import { canRead, redact } from '../../../common/rights.js';
import { readPage } from '../db/paging.js';
import { allOf, columnList, identifier, sql } from '../db/sql.js';
import { notFound } from '../errors.js';
import { requireReadable } from './checks.js';

/** The reading half of a store; see createStore.js for the policy. A "row" is whole; `present` makes what a viewer may see of it. */
export const createReader = ({ entity, model, scope, columns, shape = (viewer, row) => row }) => {
  const table = identifier(model.tableName);
  const column = (key) => identifier(model.tableName, key);
  const storedColumns = columnList(Object.keys(model.getAttributes()), model.tableName);
  const select = (viewer) => sql`SELECT ${storedColumns}${columns ? sql`, ${columns(viewer)}` : sql``} FROM ${table}`;
  const isVisible = (viewer, key) => !entity.fields[key] || canRead(viewer.rights, entity, key);

  const present = (viewer, row) => redact(viewer.rights, entity, shape(viewer, row));

  // Neither the order of a list nor its filters may give a hidden field away. A creation time that has no right of its own
  // would stand in for a hidden time.
  const visibleOrder = (viewer, keys) => {
    const usable = [keys, entity.fields.createdAt ? ['createdAt'] : [], []].find((candidate) => candidate.every((key) => isVisible(viewer, key)));
    return Object.fromEntries([...usable, 'id'].map((key) => [key, column(key)]));
  };
  const equalTo = (viewer, filters) =>
    Object.entries(filters)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => {
        if (entity.fields[key]) requireReadable(viewer, entity, key);
        return sql`${column(key)} = ${value}`;
      });

  /** `query` has the limit and cursor. `filters` are fields that must equal a value; `where` is any further condition. */
  const pageOfRows = (viewer, query, { filters = {}, where, order = ['createdAt'], descending, replan } = {}) =>
    readPage(
      {
        select: select(viewer),
        where: allOf(scope(viewer), ...equalTo(viewer, filters), where),
        order: visibleOrder(viewer, order),
        descending,
        replan,
      },
      query
    );

  const page = async (viewer, query, options) => (await pageOfRows(viewer, query, options)).map((row) => present(viewer, row));

  /** The row, or a 404. `lock` holds it until the transaction ends. */
  const find = async (viewer, id, { lock = false } = {}) => {
    const where = sql`WHERE ${column('id')} = ${id} AND ${allOf(scope(viewer))}`;
    // Locked first and read afterwards, so that the derived columns are not from before a wait for the lock.
    if (lock) await sql`SELECT 1 FROM ${table} ${where} FOR NO KEY UPDATE OF ${table}`.run();
    const row = await sql`${select(viewer)} ${where}`.first();
    if (!row) throw notFound(entity.label);
    return row;
  };

  const get = async (viewer, id) => present(viewer, await find(viewer, id));

  /** Those of the records that the viewer may see, in no particular order. */
  const getMany = async (viewer, ids) => {
    const rows = ids.length ? await sql`${select(viewer)} WHERE ${column('id')} = ANY(${ids}) AND ${allOf(scope(viewer))}`.all() : [];
    return rows.map((row) => present(viewer, row));
  };

  /** The answer to a write. It skips the scope, which the write itself may have left. */
  const presentWritten = async (viewer, row) =>
    present(viewer, columns ? await sql`${select(viewer)} WHERE ${column('id')} = ${row.id}`.first() : row);

  return { entity, model, scope, select, present, presentWritten, page, pageOfRows, find, get, getMany };
};
