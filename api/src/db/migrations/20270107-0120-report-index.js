// With the state in it, the hours report reads this index alone.
export const up = (execute) =>
  execute(`
    DROP INDEX "time_records_start_caseId_categoryId_specialist_minutes_idx";
    CREATE INDEX time_records_for_reports ON time_records (start) INCLUDE ("caseId", "categoryId", specialist, minutes, state);
  `);
