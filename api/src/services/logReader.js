import { entitiesWithRights } from '../../../common/entities/index.js';
import { can, canRead } from '../../../common/rights.js';
import { cases } from '../access/case.js';
import { userName } from '../access/membership.js';
import { readPage } from '../db/paging.js';
import { allOf, sql } from '../db/sql.js';
import { endOfDate, startOfDate } from '../utils/zonedTime.js';

// These lines tell what a field of the case holds, so they are hidden with it.
const actionsByRight = { 'case.memberUserIds': ['assigned', 'unassigned'], 'case.status': ['closed', 'reopened'] };

// A line also says who wrote a record and when, so it is hidden with the fields that say so.
const whoAndWhen = {
  entry: ['authorId', 'createdAt', 'finalizedAt'],
  goal: ['createdAt'],
  action: ['createdAt', 'done'],
  rating: ['authorId', 'at'],
  review: ['authorId'],
  contact: ['updatedBy', 'updatedAt'],
  booking: ['userId'],
  timeRecord: ['userId', 'caseId'],
  proof: ['confirmedBy', 'signedAt'],
  file: ['uploadedBy', 'at'],
};

const seesLinesOf = (rights, entity) => can(rights, entity) && (whoAndWhen[entity.name] ?? []).every((key) => canRead(rights, entity, key));

const readableBy = ({ rights }) => {
  const entities = Object.keys(entitiesWithRights).filter((name) => !seesLinesOf(rights, entitiesWithRights[name]));
  const actions = Object.entries(actionsByRight).flatMap(([right, names]) => (can(rights, right) ? [] : names));
  return allOf(entities.length && sql`entity IS NULL OR entity <> ALL(${entities})`, actions.length && sql`action <> ALL(${actions})`);
};

const clientName = (viewer) =>
  can(viewer.rights, 'case.clientName') ? sql`(SELECT "clientName" FROM cases WHERE cases.id = log."caseId" AND ${cases.scope(viewer)})` : sql`NULL`;

/** A page of the log, newest first. Whoever has no right to the whole log sees only the lines about what their role may read. */
export const readLog = (viewer, query) => {
  const { caseId, userId, action, from, to } = query;
  const { timeZone } = viewer.organisation;
  return readPage(
    {
      select: sql`
        SELECT id, at, action, entity, "recordId", "userId", ${userName(sql`log."userId"`)} AS "userName", "caseId", ${clientName(viewer)} AS "clientName",
          CASE entity
            WHEN 'user' THEN ${userName(sql`log."recordId"`)}
            WHEN 'role' THEN (SELECT name FROM roles WHERE roles.id = log."recordId")
            WHEN 'group' THEN (SELECT name FROM groups WHERE groups.id = log."recordId")
          END AS "recordName"
        FROM log`,
      where: allOf(
        !can(viewer.rights, 'admin.log') && readableBy(viewer),
        caseId && sql`"caseId" = ${caseId}`,
        userId && sql`"userId" = ${userId}`,
        action && sql`action = ${action}`,
        from && sql`at >= ${startOfDate(from, timeZone)}`,
        to && sql`at < ${endOfDate(to, timeZone)}`
      ),
      order: { at: sql`at`, id: sql`id` },
      descending: true,
    },
    query
  );
};
