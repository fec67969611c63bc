import { identifier, sql } from './sql.js';

/** For records whose lists were changed from the other side: a list that was read before must not be saved over the change. */
export const raiseVersions = (table, ids) => sql`UPDATE ${identifier(table)} SET version = version + 1 WHERE id = ANY(${ids})`.run();
