import { changesFrom } from '../../../common/same.js';
import { prepareInsert } from '../db/prepareInsert.js';
import { identifier, sql } from '../db/sql.js';
import { conflict } from '../errors.js';
import { readHistory, recordChanges } from '../services/history.js';
import { announce } from '../services/live/announce.js';
import { writeLog } from '../services/log.js';
import { emit } from '../services/signals.js';
import { parseInput, requireRemovable, requireWritable } from './checks.js';
import { createReader } from './createReader.js';

const OWNER_KEYS = ['userId', 'authorId', 'updatedBy', 'uploadedBy'];

const mergeKeys = (stored, sent) => Object.fromEntries(Object.entries({ ...stored, ...sent }).filter(([, value]) => value !== null));

/**
 * The one way to an entity's records. Its policy:
 *   entity, model
 *   scope(viewer)        the condition for the rows that the viewer may see
 *   columns(viewer)      further select list entries, for derived fields
 *   shape(viewer, row)   hides what depends on the row and not on rights
 *   event, audience(row) the live event of a write, and who gets it (see announce.js); by default the case's staff
 *   caseOf(row)          the case under which a write is logged
 *   logsUpdate(row, before)  false for updates that would flood the log
 *   history              true keeps each field's earlier values
 */
export const createStore = (policy) => {
  const { entity, model, event, history, logsUpdate = () => true } = policy;
  const { caseOf = (row) => row.caseId, audience = (row) => ({ caseId: caseOf(row) }) } = policy;
  const reader = createReader(policy);
  const insertRow = prepareInsert(model);

  const afterWrite = async (viewer, action, row, before) => {
    const caseId = caseOf(row) ?? undefined;
    if (action !== 'changed' || logsUpdate(row, before)) await writeLog(viewer, action, { caseId, entity: entity.name, recordId: row.id });
    if (event) await announce({ event, id: row.id, caseId }, { right: entity.name, ...audience(row) });
    await emit(`${entity.name}.${action}`, { viewer, row, before });
    return row;
  };

  // insert, update and remove trust their caller to have checked. `viewer` is null for the server's own work.
  const insert = async (viewer, values) => {
    return afterWrite(viewer, 'created', await insertRow({ ...values, createdBy: viewer?.id }));
  };

  /** `row` must have been read with a lock. */
  const update = async (viewer, row, values) => {
    const changes = changesFrom(row, values);
    if (!Object.keys(changes).length) return row;
    const written = { ...changes, version: row.version + 1 };
    const [count] = await model.update(written, { where: { id: row.id, version: row.version }, validate: false, hooks: false });
    if (!count) throw conflict('changed_meanwhile', `Someone changed this ${entity.label.toLowerCase()} at the same moment. Please try again.`);
    if (history) await recordChanges(viewer, entity, row, changes);
    return afterWrite(viewer, 'changed', { ...row, ...written }, row);
  };

  const remove = async (viewer, row) => {
    await model.destroy({ where: { id: row.id }, hooks: false });
    await afterWrite(viewer, 'deleted', row);
  };

  const parseWritable = (viewer, schema, body) => {
    const values = parseInput(schema, body, entity.fields);
    requireWritable(viewer, entity, values);
    return values;
  };

  const withMergedKeys = (values, row = {}) =>
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, entity.fields[key]?.perKey ? mergeKeys(row[key], value) : value]));

  // A program may spell out what the server would set anyway: the first state, or itself as the record's owner.
  const withoutImplied = (viewer, body) => {
    const isImplied = ([key, value]) => entity.fields[key]?.server && value === (OWNER_KEYS.includes(key) ? viewer.id : entity.fields[key].default);
    return Object.entries(body).some(isImplied) ? Object.fromEntries(Object.entries(body).filter((entry) => !isImplied(entry))) : body;
  };

  /** The answer to a create that was already carried out, if it was. */
  const findRepeated = async (viewer, id) => {
    const stored = id && (await sql`SELECT "createdBy" FROM ${identifier(model.tableName)} WHERE id = ${id}`.first());
    if (!stored) return null;
    if (stored.createdBy !== viewer.id) throw conflict('id_taken', 'This id is already in use.');
    return reader.get(viewer, id);
  };

  /** A POST: validates, checks field rights and answers a repeat. `save(values)` applies the entity's rules and gives the row. */
  const create = async (viewer, body, save = (values) => insert(viewer, values)) => {
    const values = parseWritable(viewer, entity.createSchema, withoutImplied(viewer, body));
    return (await findRepeated(viewer, values.id)) ?? reader.presentWritten(viewer, await save(withMergedKeys(values)));
  };

  const lockAtVersion = async (viewer, id, version) => {
    const row = await reader.find(viewer, id, { lock: true });
    if (version === undefined || row.version === version) return row;
    throw conflict('stale_version', `This ${entity.label.toLowerCase()} was changed since you opened it.`, { current: reader.present(viewer, row) });
  };

  /** A PATCH: validates, checks field rights and the version. `save(row, values)` applies the entity's rules and gives the row. */
  const patch = async (viewer, id, body, save = (row, values) => update(viewer, row, values)) => {
    const { version, ...values } = parseWritable(viewer, entity.patchSchema, body);
    const row = await lockAtVersion(viewer, id, version);
    return reader.presentWritten(viewer, await save(row, withMergedKeys(values, row)));
  };

  /** A DELETE: checks the right to remove, and the version if one is given. `discard(row)` applies the entity's rules. */
  const destroy = async (viewer, { id, version }, discard = (row) => remove(viewer, row)) => {
    requireRemovable(viewer, entity);
    await discard(await lockAtVersion(viewer, id, version));
    return null;
  };

  const historyPage = async (viewer, id, query) => {
    const row = await reader.find(viewer, id);
    return readHistory(viewer, entity, reader.present(viewer, row), query);
  };

  return { ...reader, insert, update, remove, create, patch, destroy, findRepeated, historyPage };
};
