import { fileEntity } from '../../../common/entities/files.js';
import { allOf, anyOf, sql } from '../db/sql.js';
import { File } from '../models/file.js';
import { createStore } from './createStore.js';
import { inMyGroups, onMyCases, userName } from './membership.js';

/** The files that a team's lists show. What came with an entry made in error is found only under that entry. */
export const isListed = sql`
  NOT files."forDraft" AND files."removedAt" IS NULL
  AND (SELECT "enteredInError" FROM entries origin WHERE origin.id = files."entryId") IS NOT TRUE`;

/** Files belong to the case's or the group's staff. What is uploaded for a draft is as private as the draft. */
export const files = createStore({
  entity: fileEntity,
  model: File,
  scope: (viewer) =>
    allOf(
      anyOf(onMyCases(viewer, sql`files."caseId"`), inMyGroups(viewer, sql`files."groupId"`)),
      sql`NOT files."forDraft" OR files."uploadedBy" = ${viewer.id}`
    ),
  columns: () => sql`
    files."removedAt" IS NOT NULL AS removed,
    (SELECT "clientName" FROM cases named WHERE named.id = files."caseId") AS "clientName",
    (SELECT name FROM groups named WHERE named.id = files."groupId") AS "groupName",
    ${userName(sql`files."uploadedBy"`)} AS "uploadedByName",
    ${userName(sql`files."removedBy"`)} AS "removedByName"`,
  event: 'file.changed',
  audience: (row) => (row.forDraft ? { userIds: [row.uploadedBy] } : { caseId: row.caseId, groupId: row.groupId }),
});
