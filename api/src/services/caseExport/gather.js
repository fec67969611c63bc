import { setImmediate as nextTurn } from 'node:timers/promises';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { entryEntity } from '../../../../common/entities/entries.js';
import { fileEntity } from '../../../../common/entities/files.js';
import { limits } from '../../../../common/limits.js';
import { can } from '../../../../common/rights.js';
import { cases } from '../../access/case.js';
import { requireReadable } from '../../access/checks.js';
import { contacts } from '../../access/contact.js';
import { files, isListed } from '../../access/file.js';
import { requireCase } from '../../access/membership.js';
import { allOf, anyOf, sql } from '../../db/sql.js';
import { endOfDate, startOfDate } from '../../utils/zonedTime.js';
import { readEntries } from '../entryFeed.js';
import { hidingConfidential } from '../leftOut.js';

export const readAll = async (store, viewer, options) => {
  const records = [];
  let cursor;
  do {
    const page = await store.page(viewer, { limit: limits.pageRows, cursor }, options);
    records.push(...page.data);
    cursor = page.next;
    await nextTurn();
  } while (cursor);
  return records;
};

/** The case and the period's instants, for someone on the case. */
export const openExport = async (viewer, caseId, { from, to }) => {
  await requireCase(viewer, caseId);
  if (from || to) requireReadable(viewer, entryEntity, 'occurredAt');
  const { timeZone } = viewer.organisation;
  return { found: await cases.get(viewer, caseId), period: { from: from && startOfDate(from, timeZone), to: to && endOfDate(to, timeZone) } };
};

export const within = (column, { from, to }) => allOf(from !== undefined && sql`${column} >= ${from}`, to !== undefined && sql`${column} < ${to}`);

export const readContacts = (viewer, caseId, where) =>
  can(viewer.rights, contactEntity) ? readAll(contacts, viewer, { filters: { caseId, archived: false }, where, order: ['name'] }) : [];

// Read from the table, so that a mark holds also for a worker whose role hides it.
const leftOutIds = async (caseId, { forClient, leaveOutEntryIds }) => {
  const finals = sql`SELECT id FROM entries WHERE "caseId" = ${caseId} AND state = 'final'`;
  const marked = await sql`${finals} AND ${anyOf(sql`"enteredInError"`, forClient && sql`"notForClient"`)}`.all();
  const ids = [...marked.map(({ id }) => id), ...leaveOutEntryIds];
  const amendments = await sql`${finals} AND "amendsId" = ANY(${ids})`.all({ replan: true });
  return new Set([...ids, ...amendments.map(({ id }) => id)]);
};

const gatherEntries = async (viewer, caseId, { period, leftOut, has }) => {
  const entries = [];
  if (!can(viewer.rights, entryEntity)) return entries;
  const isKept = ({ id }) => !leftOut.has(id);
  const trimmed = (entry) => ({ ...entry, attachments: has('files') ? entry.attachments : [], goals: has('goals') ? entry.goals : [] });
  for await (const entry of readEntries(viewer, { caseId, ...period })) {
    if (isKept(entry)) entries.push({ ...trimmed(entry), amendments: entry.amendments?.filter(isKept).map(trimmed) });
    // The embedded database answers without ever letting the event loop turn.
    await nextTurn();
  }
  return entries;
};

// An attachment goes where its entry goes; any other file goes by the day of its upload.
const gatherFiles = (viewer, caseId, { period, entries }) => {
  if (!can(viewer.rights, fileEntity)) return [];
  const attachmentIds = entries.flatMap((entry) => [entry, ...(entry.amendments ?? [])]).flatMap((entry) => entry.attachmentIds ?? []);
  const mayGoByDate = can(viewer.rights, 'file.at') || (period.from === undefined && period.to === undefined);
  const loose = mayGoByDate && allOf(sql`NOT files.attached`, isListed, within(sql`files.at`, period));
  return readAll(files, viewer, { filters: { caseId }, where: anyOf(sql`files.id = ANY(${attachmentIds})`, loose), order: ['at'] });
};

/** Everything that one export prints. What is not for its reader is gone from here on. */
export const gatherExport = async (viewer, caseId, { from, to, audience, leaveOutParts = [], leaveOutEntryIds = [] }) => {
  const { found, period } = await openExport(viewer, caseId, { from, to });
  const forClient = audience === 'client';
  const has = (part) => !leaveOutParts.includes(part);
  const leftOut = await leftOutIds(caseId, { forClient, leaveOutEntryIds });
  const entries = await gatherEntries(viewer, caseId, { period, leftOut, has });
  const people = has('contacts') ? await readContacts(viewer, caseId, forClient && sql`NOT contacts.confidential`) : [];

  return {
    header: {
      ...found,
      ...(forClient && { summary: undefined, warnings: undefined }),
      ...(!has('reachability') && { address: undefined, phone: undefined }),
      ...(!has('customFields') && { customFields: undefined }),
    },
    contacts: forClient ? people.map(({ notes, callingRestriction, ...contact }) => contact) : people,
    goalChoice: has('goals') && { from, to, forClient, leftOutEntryIds: [...leftOut] },
    entries: forClient ? entries.map(await hidingConfidential(caseId)) : entries,
    files: has('files') ? await gatherFiles(viewer, caseId, { period, entries }) : [],
  };
};
