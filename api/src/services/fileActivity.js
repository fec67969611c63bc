import { entryEntity } from '../../../common/entities/entries.js';
import { canRead, redact } from '../../../common/rights.js';
import { countNewSince, inFile, lastLook } from '../access/caseActivity.js';
import { userName } from '../access/membership.js';
import { sql } from '../db/sql.js';

/** Notes that the viewer has looked at a file now. Gives when they looked before, and how much is new since. */
export const markSeen = async (viewer, file) => {
  const news = await sql`SELECT since, ${countNewSince(viewer, file, sql`since`)} AS count FROM ${lastLook(viewer, file)} AS since`.first();
  await sql`
    INSERT INTO file_visits ("userId", "fileId", "seenAt") VALUES (${viewer.id}, ${file.caseId ?? file.groupId}, ${Date.now()})
    ON CONFLICT ("userId", "fileId") DO UPDATE SET "seenAt" = excluded."seenAt"`.run();
  return news;
};

/** Of colleagues' drafts the team learns only that they exist, whose they are, and since when. */
export const listTeamDrafts = async (viewer, file) => {
  const drafts = await sql`
    SELECT "authorId", ${userName(sql`"authorId"`)} AS "authorName", "createdAt" FROM entries written
    WHERE ${inFile(file)} AND state = 'draft' AND "authorId" <> ${viewer.id}
    ORDER BY ${canRead(viewer.rights, entryEntity, 'createdAt') ? sql`"createdAt"` : sql`id`} LIMIT 200`.all();
  return drafts.map((draft) => redact(viewer.rights, entryEntity, draft));
};

/** Everyone who has written in a file, also if they have left since. */
export const listAuthors = (viewer, file) =>
  sql`
    SELECT id, name FROM users
    WHERE id = ANY(ARRAY(SELECT DISTINCT "authorId" FROM entries written WHERE ${inFile(file)} AND state = 'final' AND "amendsId" IS NULL))
    ORDER BY name`.all();
