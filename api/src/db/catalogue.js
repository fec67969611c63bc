import { sql } from './sql.js';

const ownTables = sql`SELECT oid FROM pg_class WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace`;

/** Every table, with the columns that are stored and not computed. `sequence` is what numbers a column, if anything does. */
export const readTables = () =>
  sql`
    SELECT relname AS name, (
      SELECT json_agg(json_build_object(
        'name', attname, 'type', format_type(atttypid, atttypmod), 'sequence', pg_get_serial_sequence(attrelid::regclass::text, attname)
      ) ORDER BY attnum)
      FROM pg_attribute WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    ) AS columns
    FROM pg_class WHERE oid IN (${ownTables}) ORDER BY relname`.all();

/** Foreign keys, and indexes that only serve speed: for each, the statements that take it away and bring it back. */
export const readKeysAndIndexes = () =>
  sql`
    SELECT format('DROP INDEX %s', indexrelid::regclass) AS drop, pg_get_indexdef(indexrelid) AS create
    FROM pg_index WHERE indrelid IN (${ownTables}) AND NOT indisunique AND NOT indisexclusion
    UNION ALL
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE conrelid IN (${ownTables}) AND contype = 'f'`.all();
