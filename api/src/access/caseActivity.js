import { sql } from '../db/sql.js';

/** The select list entries that say what has been written in a case. */
export const caseActivityColumns = () =>
  sql`(SELECT max("occurredAt") FROM entries WHERE entries."caseId" = cases.id AND state = 'final') AS "lastEntryAt"`;
