import { caseEntity } from '../../../../common/entities/cases.js';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { can, canRead } from '../../../../common/rights.js';
import { cases } from '../../access/case.js';
import { contacts, onContactCases } from '../../access/contact.js';
import { myCaseIds, onMyCases } from '../../access/membership.js';
import { Page, readPage } from '../../db/paging.js';
import { allOf, anyOf, identifier, joinSql, sql } from '../../db/sql.js';
import { numberToDial, significantDigits } from '../../utils/phoneNumbers.js';
import { beginningKey, beginningPattern, halfPatterns, nearKeys, nearPatterns, spellingsIn } from './words.js';

const PAGE_ROWS = 30;
const MOST_WORDS = 8;
const FEWEST_DIGITS = 3;
const WORD_COLUMNS = ['name', 'role', 'organisation'];
const PHONE_COLUMNS = ['phone', 'secondPhone'];
// Marks a cursor that continues among the near matches, which follow the exact ones.
const NEAR = '~';

/** Who of each kind the viewer sees, and the columns that they may search. */
const kindsFor = (viewer) => {
  const { rights } = viewer;
  const clientColumns = [canRead(rights, caseEntity, 'clientName') && 'name', canRead(rights, caseEntity, 'phone') && 'phone'];
  return [
    {
      name: 'contact',
      scope: can(rights, contactEntity) && onContactCases(viewer, sql`"caseId"`),
      columns: [...WORD_COLUMNS, ...PHONE_COLUMNS].filter((key) => canRead(rights, contactEntity, key)),
    },
    {
      name: 'client',
      scope: canRead(rights, caseEntity, 'clientName') && (can(rights, 'admin.cases') ? sql`TRUE` : onMyCases(viewer, sql`"caseId"`)),
      columns: clientColumns.filter(Boolean),
    },
  ].filter(({ scope }) => scope);
};

const likeAny = (columns, among, patterns) =>
  anyOf(...among.filter((key) => columns.includes(key)).map((key) => sql`${identifier(key)} LIKE ANY(${patterns})`));

/** A criterion is `narrow`, which an index can answer, and `holds(columns)`, which decides. */
const exactWords = (words) => ({
  narrow: words.length > 0 && sql`keys @> ${words.map(([word]) => beginningKey(word))}`,
  holds: (columns) => allOf(...words.map(([word]) => likeAny(columns, WORD_COLUMNS, [beginningPattern(word)]))),
});

const nearWords = (words) => {
  const keysOf = (spellings) => [beginningKey(spellings[0]), ...spellings.flatMap(nearKeys)];
  const halvesOf = (spellings) => spellings.flatMap(halfPatterns);
  const patternsOf = (spellings) => [beginningPattern(spellings[0]), ...spellings.flatMap(nearPatterns)];
  return {
    isCostly: true,
    narrow: allOf(...words.map((spellings) => sql`keys && ${keysOf(spellings)}`)),
    holds: (columns) =>
      allOf(...[halvesOf, patternsOf].flatMap((patterns) => words.map((spellings) => likeAny(columns, WORD_COLUMNS, patterns(spellings))))),
  };
};

const phoneNumber = (digits) => ({
  narrow: sql`(phone || ' ' || "secondPhone") LIKE ${`%${digits}%`}`,
  holds: (columns) => likeAny(columns, PHONE_COLUMNS, [`%${digits}%`]),
});

const nobody = { holds: () => sql`FALSE` };

const without = (criterion, other) => ({ ...criterion, holds: (columns) => allOf(sql`NOT ${other.holds(columns)}`, criterion.holds(columns)) });

/** What to list first, and what after it. */
const criteriaFor = (text, country) => {
  const words = spellingsIn(text).slice(0, MOST_WORDS);
  if (text.trim() && !words.length) return [nobody];
  const exact = exactWords(words);
  const digits = /\p{L}/u.test(text) ? '' : significantDigits(text, country);
  if (digits.length >= FEWEST_DIGITS) return [phoneNumber(digits), without(exact, phoneNumber(digits))];
  return [exact, words.some((spellings) => nearPatterns(spellings.at(-1)).length) && without(nearWords(words), exact)];
};

const readMatches = (viewer, { narrow, holds, isCostly }, { kind, caseId, archived = false }, paging) => {
  const kinds = kindsFor(viewer).filter(({ name }) => !kind || name === kind);
  const showsNames = kinds.every(({ columns }) => columns.includes('name'));
  const order = showsNames ? { sortName: sql`"sortName"`, id: sql`id` } : { id: sql`id` };
  const candidates = sql`
    SELECT id, "caseId", kind, "sortName", name, role, organisation, phone, "secondPhone" FROM people
    WHERE ${allOf(
      narrow,
      caseId && sql`"caseId" = ${caseId}`,
      archived !== null && sql`archived = ${archived}`,
      // Repeats the scopes in a form that lets a worker's search start from their own cases.
      !can(viewer.rights, ['admin.cases', 'admin.approvals']) && sql`"caseId" = ANY(ARRAY(${myCaseIds(viewer)}))`
    )}`;
  // OFFSET 0 makes the database sort first, and then try a costly criterion only until the page is full.
  const source = isCostly ? sql`${candidates} ORDER BY ${joinSql(Object.values(order))} OFFSET 0` : candidates;
  const where = anyOf(...kinds.map(({ name, scope, columns }) => allOf(sql`kind = ${name}`, scope, holds(columns))));
  return readPage({ select: sql`SELECT id, kind, "sortName" FROM (${source}) people`, where, order, replan: true }, paging);
};

const findMatches = async (viewer, { q = '', limit = PAGE_ROWS, cursor = '', ...filters }) => {
  const [first, second] = criteriaFor(q, viewer.organisation.country);
  const isPastFirst = cursor.startsWith(NEAR);
  const best = isPastFirst ? new Page([]) : await readMatches(viewer, first, filters, { limit, cursor });
  if (best.next || !second) return best;
  const room = limit - best.data.length;
  const rest = await readMatches(viewer, second, filters, { limit: room || 1, cursor: isPastFirst ? cursor.slice(NEAR.length) : '' });
  if (!room) return new Page(best.data, rest.data.length ? NEAR : null);
  return new Page([...best.data, ...rest.data], rest.next && NEAR + rest.next);
};

const readContacts = async (viewer, ids) =>
  (await sql`${contacts.select(viewer)} WHERE contacts.id = ANY(${ids})`.all()).map((row) => ({ kind: 'contact', ...contacts.present(viewer, row) }));

const readClients = async (viewer, ids) =>
  (await sql`SELECT id, "clientName", phone, status, ${onMyCases(viewer, sql`id`)} AS "isMember" FROM cases WHERE id = ANY(${ids})`.all()).map(
    (row) => {
      const { id, clientName, phone, status, isMember } = cases.present(viewer, row);
      const number = phone !== undefined && { phone, phoneToDial: numberToDial(phone, viewer.organisation.country) };
      return { kind: 'client', id, caseId: id, name: clientName, clientName, caseStatus: status, isMember, ...number };
    }
  );

/**
 * A page of the contacts and clients that match `q`, by name: exact matches, then those one typing error away.
 * `kind` and `caseId` narrow it. `archived: null` lists archived contacts along with the others.
 */
export const searchPeople = async (viewer, query) => {
  const { data: matches, next } = await findMatches(viewer, query);
  const read = (kind, reader) => {
    const ids = matches.filter((match) => match.kind === kind).map(({ id }) => id);
    return ids.length ? reader(viewer, ids) : [];
  };
  const people = new Map([...(await read('contact', readContacts)), ...(await read('client', readClients))].map((person) => [person.id, person]));
  return new Page(matches.map(({ id }) => people.get(id)).filter(Boolean), next);
};
