import { allows, canRead } from '../../../common/rights.js';
import { changesFrom } from '../../../common/same.js';
import { userName } from '../access/membership.js';
import { readPage } from '../db/paging.js';
import { sql } from '../db/sql.js';

// Each key of a `perKey` field has its own right, so it has its own history too, as `field.key`.
const changedValues = (entity, row, key, after) => {
  const field = entity.fields[key];
  if (!field || field.secret || field.untracked) return [];
  if (!field.perKey) return [{ field: key, before: row[key], after }];
  const before = row[key] ?? {};
  const emptied = Object.fromEntries(Object.keys(before).map((inner) => [inner, null]));
  return Object.entries(changesFrom(before, { ...emptied, ...after })).map(([inner, value]) => ({
    field: `${key}.${inner}`,
    before: before[inner],
    after: value,
  }));
};

export const recordChanges = (viewer, entity, row, changes) => {
  const changed = Object.entries(changes).flatMap(([key, after]) => changedValues(entity, row, key, after));
  return sql`
    INSERT INTO changes ("recordId", entity, version, field, before, after, "userId", at)
    SELECT ${row.id}, ${entity.name}, ${row.version + 1}, field, before, after, ${viewer?.id}, ${Date.now()}
    FROM jsonb_to_recordset(${JSON.stringify(changed)}) AS changed (field text, before jsonb, after jsonb)`.run();
};

/** A record's changes, newest first. `visible` is the record as the viewer sees it: only its fields have a history. */
export const readHistory = async (viewer, entity, visible, query) => {
  const runTimeFields = await sql`SELECT DISTINCT field FROM changes WHERE "recordId" = ${visible.id} AND field LIKE '%.%'`.all();
  const readable = runTimeFields
    .map(({ field }) => field.split('.'))
    .filter(([key, inner]) => key in visible && allows(viewer.rights, `${entity.name}.${inner}`, 'read'))
    .map((parts) => parts.join('.'));
  const page = await readPage(
    {
      select: sql`SELECT id, version, field, before, after, "userId", ${userName(sql`"userId"`)} AS "userName", at FROM changes`,
      where: sql`"recordId" = ${visible.id} AND entity = ${entity.name} AND field = ANY(${[...Object.keys(visible), ...readable]})`,
      order: { id: sql`id` },
      descending: true,
    },
    query
  );
  // Where the record itself says who changed it and when, the same rights hold for every earlier change.
  const shows = (key) => !entity.fields[key] || canRead(viewer.rights, entity, key);
  return page.map(({ userId, userName: name, at, ...change }) => ({
    ...change,
    ...(shows('updatedBy') && { userId, userName: name }),
    ...(shows('updatedAt') && { at }),
  }));
};
