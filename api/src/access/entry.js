import { entryEntity } from '../../../common/entities/entries.js';
import { allOf, anyOf, sql } from '../db/sql.js';
import { Entry } from '../models/entry.js';
import { createStore } from './createStore.js';
import { inMyGroups, onMyCases, userName } from './membership.js';

/** Final entries belong to the case's or the group's staff. A draft is its author's alone. */
export const entries = createStore({
  entity: entryEntity,
  model: Entry,
  scope: (viewer) =>
    allOf(
      anyOf(onMyCases(viewer, sql`entries."caseId"`), inMyGroups(viewer, sql`entries."groupId"`)),
      sql`entries.state = 'final' OR entries."authorId" = ${viewer.id}`
    ),
  columns: () => sql`${userName(sql`entries."authorId"`)} AS "authorName"`,
  event: 'entry.changed',
  audience: (row) => (row.state === 'final' ? { caseId: row.caseId, groupId: row.groupId } : { userIds: [row.authorId] }),
  logsUpdate: (row) => row.state === 'final',
});
