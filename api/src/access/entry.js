import { shapeClientVoice } from '../../../common/clientVoice.js';
import { entryEntity } from '../../../common/entities/entries.js';
import { fileEntity } from '../../../common/entities/files.js';
import { allows, can, redact } from '../../../common/rights.js';
import { allOf, anyOf, sql } from '../db/sql.js';
import { Entry } from '../models/entry.js';
import { createStore } from './createStore.js';
import { myCaseIds, myGroupIds, userName } from './membership.js';

// Most entries have no attachments and no goals, so those tables are only asked when there is something to find.
const namedParts = (entry) => sql`
  ${userName(sql`${entry}."authorId"`)} AS "authorName",
  CASE WHEN ${entry}."attachmentIds" <> '{}' THEN (
    SELECT json_agg(attachment ORDER BY array_position(${entry}."attachmentIds", attachment.id)) FROM (
      SELECT files.*, "removedAt" IS NOT NULL AS removed, ${userName(sql`"removedBy"`)} AS "removedByName"
      FROM files WHERE files.id = ANY(${entry}."attachmentIds")
    ) attachment
  ) END AS attachments,
  CASE WHEN ${entry}."goalIds" <> '{}' THEN (
    SELECT json_agg(json_build_object('id', goals.id, 'title', title) ORDER BY array_position(${entry}."goalIds", goals.id))
    FROM goals WHERE goals.id = ANY(${entry}."goalIds")
  ) END AS goals`;

const columns = (viewer) => sql`
  ${namedParts(sql`entries`)},
  (SELECT "clientName" FROM cases named WHERE named.id = entries."caseId") AS "clientName",
  CASE WHEN entries."groupId" IS NOT NULL THEN (SELECT name FROM groups named WHERE named.id = entries."groupId") END AS "groupName",
  CASE WHEN entries."caseNotes" <> '[]' THEN ARRAY(${myCaseIds(viewer)}) END AS "myCaseIds",
  (
    SELECT json_agg(amendment ORDER BY "finalizedAt", id) FROM (
      SELECT added.*, ${namedParts(sql`added`)} FROM entries added WHERE added."amendsId" = entries.id AND added.state = 'final'
    ) amendment
  ) AS amendments`;

// An entry repeats parts of files, goals and ratings, which are hidden with those.
const shapeParts = ({ rights }, row) => ({
  ...shapeClientVoice(rights, row),
  attachments: can(rights, fileEntity) ? (row.attachments ?? []).map((file) => redact(rights, fileEntity, file)) : [],
  goals: allows(rights, 'goal.title', 'read') ? (row.goals ?? []) : [],
  goalRatings: allows(rights, 'rating.note', 'read') ? row.goalRatings : row.goalRatings.map(({ goalId, value }) => ({ goalId, value })),
  caseNotes: row.caseNotes.filter(({ caseId }) => row.myCaseIds?.includes(caseId)),
});

/** Final entries belong to the case's or the group's staff. A draft is its author's alone. */
export const entries = createStore({
  entity: entryEntity,
  model: Entry,
  // Not onMyCases: the planner takes that to leave few of a file's rows, and sorts the whole file instead of reading one page.
  scope: (viewer) =>
    allOf(
      anyOf(sql`entries."caseId" IN (${myCaseIds(viewer)})`, sql`entries."groupId" IN (${myGroupIds(viewer)})`),
      sql`entries.state = 'final' OR entries."authorId" = ${viewer.id}`
    ),
  columns,
  shape: (viewer, row) =>
    Object.assign(shapeParts(viewer, row), {
      amendments: (row.amendments ?? []).map((amendment) => redact(viewer.rights, entryEntity, shapeParts(viewer, amendment))),
    }),
  event: 'entry.changed',
  audience: (row) => (row.state === 'final' ? { caseId: row.caseId, groupId: row.groupId } : { userIds: [row.authorId] }),
  logsUpdate: (row) => row.state === 'final',
});
