import { DAY, HOUR } from '../../../common/dates.js';
import { limits } from '../../../common/limits.js';
import * as schemas from '../../../common/schemas.js';
import { identifier, sql } from '../db/sql.js';
import { badInput } from '../errors.js';
import { dateIn, formatInstantIn, timeIn } from '../utils/zonedTime.js';

const EXCLUSION_VIOLATION = '23P01';

const instant = schemas.numeric(schemas.instant);

/** The query of a list of spans: paging, the given filters, and `from` and `to`. */
export const spanQuery = (filters) =>
  schemas
    .listQuery({ ...filters, from: instant, to: instant })
    .refine(({ from, to }) => !(to < from), { path: ['to'], error: 'must not be before “from”' });

// With an hour to spare, for a period in which the clocks go back.
const LONGEST_PERIOD = limits.calendarDays * DAY + HOUR;

export const calendarQuery = (filters) =>
  spanQuery(filters).refine(({ from, to }) => !(to - from > LONGEST_PERIOD), {
    path: ['to'],
    error: `The period is over the limit of ${limits.calendarDays} days.`,
  });

/** For the server's own work, which has no viewer to say what day it is. */
export const todayInOrganisation = async () => dateIn(Date.now(), (await sql`SELECT "timeZone" FROM organisations`.first()).timeZone);

export const refuseProblems = (problems) => {
  if (problems) throw badInput(problems);
};

/** "10:00–11:00", with dates only where times alone would mislead. */
export const describeSpan = ({ start, end }, timeZone) =>
  end - start < DAY
    ? `${timeIn(start, timeZone)}–${timeIn(end, timeZone)}`
    : `${formatInstantIn(start, timeZone)} – ${formatInstantIn(end, timeZone)}`;

export const overlaps = (table, from, to) =>
  sql`int8range(${identifier(table, 'start')}, ${identifier(table, 'end')}) && int8range(${from ?? null}, ${to ?? null})`;

/**
 * Runs `write`, which stores `span` in a table whose exclusion constraint keeps apart the rows that share `key`.
 * If the constraint refuses, this throws `refusal(clash)` for the first row in the way.
 */
export const writeWithoutOverlap = async ({ table, key, span, refusal }, write) => {
  // Writers take turns. Two that met inside the constraint would each wait for the other.
  await sql`SELECT pg_advisory_xact_lock(hashtext(${`${table} ${span[key]}`}))`.run();
  await sql`SAVEPOINT before_span`.run();
  try {
    return await write();
  } catch (error) {
    if ((error.original ?? error).code !== EXCLUSION_VIOLATION) throw error;
    await sql`ROLLBACK TO SAVEPOINT before_span`.run();
    const clash = await sql`
      SELECT start, "end" FROM ${identifier(table)}
      WHERE ${identifier(key)} = ${span[key]} AND ${overlaps(table, span.start, span.end)} AND id IS DISTINCT FROM ${span.id ?? null}
      ORDER BY int8range(start, "end") LIMIT 1`.first();
    throw clash ? refusal(clash) : error;
  }
};
