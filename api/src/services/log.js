import { MINUTE } from '../../../common/dates.js';
import { sql } from '../db/sql.js';
import { withCommit } from '../db/transaction.js';

const SAME_VISIT_MS = 10 * MINUTE;

const appending = (lines) =>
  sql`
    INSERT INTO log (at, "userId", action, "caseId", entity, "recordId")
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(lines)})
      AS line (at bigint, "userId" uuid, action text, "caseId" uuid, entity text, "recordId" uuid)
    RETURNING 1`;

/** Adds a line to the append-only log. It takes ids only, so no user's text can get in. */
export const writeLog = (viewer, action, { caseId, entity, recordId } = {}) =>
  withCommit(appending, { at: Date.now(), userId: viewer?.id, action, caseId, entity, recordId });

let visits = { since: Date.now(), logged: new Set() };

/** Logs that cases were read, once for the many requests of one visit. */
export const logOpened = async (viewer, ...caseIds) => {
  if (Date.now() - visits.since > SAME_VISIT_MS) visits = { since: Date.now(), logged: new Set() };
  const { logged } = visits;
  const visitTo = (caseId) => `${viewer.signInId} ${caseId}`;
  const unlogged = [...new Set(caseIds)].filter((caseId) => caseId && !logged.has(visitTo(caseId)));
  if (!unlogged.length) return;
  unlogged.forEach((caseId) => logged.add(visitTo(caseId)));
  await appending(unlogged.map((caseId) => ({ at: Date.now(), userId: viewer.id, action: 'opened', caseId })))
    .run()
    .catch((error) => {
      unlogged.forEach((caseId) => logged.delete(visitTo(caseId)));
      throw error;
    });
};
