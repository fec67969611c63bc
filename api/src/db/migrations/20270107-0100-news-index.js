// Counting what is new in each of a worker's files then reads no entry itself.
export const up = (execute) =>
  execute(`
    DROP INDEX "entries_caseId_finalizedAt_idx", "entries_groupId_finalizedAt_idx";
    CREATE INDEX ON entries ("caseId", "finalizedAt") INCLUDE ("authorId", "amendsId", id) WHERE "caseId" IS NOT NULL AND state = 'final';
    CREATE INDEX ON entries ("groupId", "finalizedAt") INCLUDE ("authorId", "amendsId", id) WHERE "groupId" IS NOT NULL AND state = 'final';
  `);
