import { entryEntity } from '../../../common/entities/entries.js';
import { searchWords } from '../../../common/entrySearch.js';
import { canRead } from '../../../common/rights.js';
import { newSince } from '../access/caseActivity.js';
import { requireReadable } from '../access/checks.js';
import { entries } from '../access/entry.js';
import { inMyGroups, myCaseIds, myGroupIds, onMyCases } from '../access/membership.js';
import { Page, readPage } from '../db/paging.js';
import { allOf, anyOf, identifier, joinSql, sql } from '../db/sql.js';
import { readEntriesByIds } from './entryFeed.js';
import { matches, mayMatch } from './entryIndex.js';

// Yes and no are spelt out in the statement, so that its plan can use the partial indexes.
const isSetTo = (key) => (value) => (value ? identifier('entries', key) : sql`NOT ${identifier('entries', key)}`);
const equals = (key) => (value) => sql`${identifier('entries', key)} = ${value}`;

/** Each filter with the field that it would give away. */
const filters = {
  state: ['state', (state) => (state === 'draft' ? sql`entries.state = 'draft'` : sql`entries.state = 'final'`)],
  type: ['type', equals('type')],
  // A file's few authors each wrote much of it. Seeing a plain comparison, the planner expects a handful of rows and sorts them all.
  authorId: ['authorId', (authorId) => sql`coalesce(entries."authorId" = ${authorId}, false)`],
  amendsId: ['amendsId', equals('amendsId')],
  followsId: ['followsId', equals('followsId')],
  amendments: ['amendsId', (wanted) => (wanted ? sql`entries."amendsId" IS NOT NULL` : sql`entries."amendsId" IS NULL`)],
  significant: ['significant', isSetTo('significant')],
  notForClient: ['notForClient', isSetTo('notForClient')],
  clientParticipated: ['clientParticipated', isSetTo('clientParticipated')],
  enteredInError: ['enteredInError', isSetTo('enteredInError')],
  goalId: ['goalIds', (goalId) => sql`entries."goalIds" <> '{}' AND ${goalId} = ANY(entries."goalIds")`],
  newSince: [
    'finalizedAt',
    (instant, viewer, { caseId, groupId }) => sql`entries.id = ANY(ARRAY(${newSince(viewer, { caseId, groupId }, sql`${instant}`)}))`,
  ],
};

const conditionsOf = (viewer, query) =>
  Object.entries(filters)
    .filter(([name]) => query[name] !== undefined)
    .map(([name, [key, condition]]) => {
      requireReadable(viewer, entryEntity, key);
      return condition(query[name], viewer, query);
    });

const inPeriod = (viewer, { from, to }, column) => {
  if (from !== undefined || to !== undefined) requireReadable(viewer, entryEntity, 'occurredAt');
  return allOf(from !== undefined && sql`${column} >= ${from}`, to !== undefined && sql`${column} < ${to}`);
};

// The inner statement reads the B-tree alone. OFFSET keeps it apart, so that only as many rows are checked as fill the page.
const search = async (viewer, query, words) => {
  const fileId = query.caseId ?? query.groupId;
  const inFiles = fileId ? sql`"fileId" = ${fileId}` : sql`"fileId" = ANY(ARRAY(${myCaseIds(viewer)} UNION ALL ${myGroupIds(viewer)}))`;
  const orderKey = ['occurredAt', 'createdAt'].find((key) => canRead(viewer.rights, entryEntity, key));
  const keys = orderKey ? [orderKey, 'id'] : ['id'];
  const conditions = conditionsOf(viewer, query);
  const hits = await readPage(
    {
      select: sql`
        SELECT * FROM (
          SELECT ${joinSql(keys.map((key) => identifier(key)))} FROM entry_words
          WHERE ${allOf(inFiles, inPeriod(viewer, query, sql`"occurredAt"`), mayMatch(words))}
          ORDER BY ${joinSql(keys.map((key) => sql`${identifier(key)} DESC`))} OFFSET 0
        ) hit`,
      where: allOf(
        conditions.length && sql`(SELECT ${allOf(...conditions)} FROM entries WHERE entries.id = hit.id)`,
        matches(viewer, sql`hit.id`, words)
      ),
      order: Object.fromEntries(keys.map((key) => [key, identifier('hit', key)])),
      descending: true,
    },
    query
  );
  const ids = hits.data.map(({ id }) => id);
  return new Page(await readEntriesByIds(viewer, ids), hits.next);
};

// The scope says the same, but in a form that cannot use the files' indexes.
const inMyFiles = (viewer) => anyOf(onMyCases(viewer, sql`entries."caseId"`), inMyGroups(viewer, sql`entries."groupId"`));

/** A page of entries, newest first. The caller has checked that the viewer is on the case or in the group. */
export const listEntries = (viewer, query) => {
  if (query.q?.trim()) {
    const words = searchWords(query.q);
    return words.length ? search(viewer, query, words) : new Page([]);
  }
  return entries.page(viewer, query, {
    filters: { caseId: query.caseId, groupId: query.groupId },
    where: allOf(
      !query.caseId && !query.groupId && inMyFiles(viewer),
      ...conditionsOf(viewer, query),
      inPeriod(viewer, query, sql`entries."occurredAt"`)
    ),
    order: ['occurredAt'],
    descending: true,
  });
};
