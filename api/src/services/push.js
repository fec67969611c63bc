import { sql } from '../db/sql.js';
import { announce } from './live/announce.js';
import { emit } from './signals.js';

/**
 * Tells people about something that the viewer did; the viewer and deactivated users are left out.
 * Each push is stored as a notice first, so a closed app misses nothing. `text` must name no client.
 * `subject` is `{ type, id }`: what a tap on the push opens.
 */
export const sendPush = async (viewer, userIds, { kind, text, subject, caseId = null }) => {
  const stored = await sql`
    INSERT INTO notices (id, "userId", "caseId", kind, text, subject, "createdBy", "createdAt")
    SELECT gen_random_uuid(), id, ${caseId}, ${kind}, ${text}, ${JSON.stringify(subject)}, ${viewer?.id}, ${Date.now()}
    FROM users WHERE id = ANY(${userIds.filter((id) => id !== viewer?.id)}) AND active
    RETURNING *`.all();
  for (const row of stored) {
    await announce({ event: 'push', id: row.id }, { userIds: [row.userId] });
    await emit('notice.created', { viewer, row });
  }
};
