import { randomUUID } from 'node:crypto';
import { sql } from '../../db/sql.js';
import { groupBy } from '../../utils/groupBy.js';
import { nameKey } from '../people/words.js';

const isOtherClient = ({ clientName, birthDate }, target) =>
  (clientName && target.clientName && nameKey(clientName) !== nameKey(target.clientName)) ||
  (birthDate && clientName && target.birthDate && birthDate !== target.birthDate);

/** Gives every row the one case. `target` holds only what the viewer may see of it. */
export const placeInCase = (rows, target) =>
  rows.map((row) =>
    isOtherClient(row.values, target) ? { ...row, problems: [...row.problems, 'This row is about another client.'] } : { ...row, case: target }
  );

/** The case for each birth date (or none) that the file gives for one name. Where it could be someone else, there is none. */
const casesForName = (rows, existing) => {
  const dates = [...new Set(rows.map(({ values }) => values.birthDate))];
  const knownDates = dates.filter(Boolean);
  const newCase = (birthDate = null) => ({ id: randomUUID(), clientName: rows[0].values.clientName, birthDate, status: 'open', isNew: true });
  const theOnly = (candidates) => (candidates.length === 1 ? candidates[0] : null);
  const undated = existing.filter(({ birthDate }) => !birthDate);

  const byDate = new Map(
    knownDates.map((date) => {
      const sameDate = existing.filter(({ birthDate }) => birthDate === date);
      if (sameDate.length) return [date, theOnly(sameDate)];
      if (!undated.length) return [date, newCase(date)];
      return [date, knownDates.length === 1 && existing.length === 1 ? undated[0] : null];
    })
  );
  const everyone = [...new Set([...existing, ...byDate.values()])];
  return byDate.set(undefined, everyone.length ? theOnly(everyone) : newCase());
};

/** Gives each row of the organisation's list its case, by the client's name and birth date: one in the register, or a new one. */
export const placeInRegister = async (rows) => {
  const register = groupBy(await sql`SELECT id, "clientName", "birthDate", status FROM cases`.all(), ({ clientName }) => nameKey(clientName));
  const keys = new Map([...new Set(rows.map(({ values }) => values.clientName))].map((name) => [name, name && nameKey(name)]));
  const sound = rows.filter(({ values, problems }) => values.clientName && !problems.length);
  const casesByName = new Map(
    [...groupBy(sound, ({ values }) => keys.get(values.clientName))].map(([key, alike]) => [key, casesForName(alike, register.get(key) ?? [])])
  );
  return rows.map((row) => {
    const { clientName, birthDate } = row.values;
    if (!clientName) return { ...row, problems: [...row.problems, "Client's name is required."] };
    if (row.problems.length) return row;
    const found = casesByName.get(keys.get(clientName)).get(birthDate);
    return found ? { ...row, case: found } : { ...row, problems: [`More than one case could be “${clientName}”. Give each its birth date.`] };
  });
};
