import { randomUUID } from 'node:crypto';
import { entryEntity } from '../../../common/entities/entries.js';
import { finalProblems, markKeys } from '../../../common/entryRules.js';
import { changesFrom } from '../../../common/same.js';
import { isBlank } from '../../../common/text.js';
import { entries } from '../access/entry.js';
import { requireCase, requireGroup } from '../access/membership.js';
import { badInput, conflict } from '../errors.js';
import { afterAmending, findOriginal } from './amendments.js';
import { checkCaseNotes } from './caseNotes.js';
import { indexEntry } from './entryIndex.js';
import { recordChanges } from './history.js';
import { announce } from './live/announce.js';
import { emit } from './signals.js';

const blankEntry = Object.fromEntries(
  Object.entries(entryEntity.fields)
    .filter(([, field]) => !field.virtual)
    .map(([key, field]) => [key, field.default ?? null])
);

const refuseIfFinal = (row) => {
  if (row.state === 'final') throw conflict('entry_final', 'This entry is final. Add an amendment to correct it.');
};

/** A case or a group, as `{ caseId }` or `{ groupId }`, that the viewer is on. */
export const requireFile = (viewer, { caseId, groupId }, options) => {
  if (Boolean(caseId) === Boolean(groupId)) throw badInput({ caseId: 'Name either a case or a group.' });
  return caseId ? requireCase(viewer, caseId, options) : requireGroup(viewer, groupId);
};

const refuseOtherFile = (values, linked, key) => {
  if (['caseId', 'groupId'].some((fileKey) => values[fileKey] && values[fileKey] !== linked[fileKey])) {
    throw badInput({ [key]: 'The linked entry belongs to another file.' });
  }
};

const placeOf = async (viewer, values) => {
  if (values.followsId) {
    const followed = await entries.find(viewer, values.followsId);
    if (followed.state !== 'final' || values.amendsId) throw badInput({ followsId: 'A view can only be added to a final entry, as a new entry.' });
    refuseOtherFile(values, followed, 'followsId');
  }
  if (values.amendsId) {
    const original = await findOriginal(viewer, values);
    refuseOtherFile(values, original, 'amendsId');
    return { caseId: original.caseId, groupId: original.groupId, amendsId: original.id };
  }
  if (values.enteredInError) throw badInput({ enteredInError: 'Only an amendment can mark an entry as entered in error.' });
  await requireFile(viewer, values, { open: true });
  return {};
};

// The team may know that a draft exists, but the draft's own events are for its author.
const announceDrafts = ({ caseId, groupId }) =>
  announce({ event: 'drafts.changed', id: caseId ?? groupId, caseId: caseId ?? undefined }, { caseId, groupId, right: entryEntity.name });

const store = (viewer, entry, before) => (before ? entries.update(viewer, before, entry) : entries.insert(viewer, entry));

const newEntry = (viewer, values) => {
  const now = Date.now();
  return { ...blankEntry, ...values, id: values.id ?? randomUUID(), authorId: viewer.id, createdAt: now, occurredAt: values.occurredAt ?? now };
};

/** Each note becomes an entry of its case. If the author has left that case meanwhile, it waits there as a draft. */
const fileCaseNotes = async (viewer, { type, occurredAt, significant, notForClient, caseNotes }, isOnCase) => {
  for (const { caseId, text } of caseNotes.filter((note) => !isBlank(note.text))) {
    await save(viewer, newEntry(viewer, { caseId, type, text, occurredAt, significant, notForClient, state: isOnCase(caseId) ? 'final' : 'draft' }));
  }
};

const save = async (viewer, entry, before) => {
  const isOnCase = await checkCaseNotes(viewer, entry, before);
  await emit('entry.saving', { viewer, entry, before });
  if (entry.state === 'draft') {
    if (!before) await announceDrafts(entry);
    return store(viewer, entry, before);
  }

  const problems = finalProblems(entry, Date.now());
  if (problems) throw badInput(problems);
  const original = entry.amendsId && (await findOriginal(viewer, entry, { lock: true }));
  const row = await store(viewer, { ...entry, caseNotes: [], finalizedAt: Date.now() }, before);
  await (original ? afterAmending(viewer, original, row) : indexEntry(row));
  await emit('entry.finalised', { viewer, row });
  await fileCaseNotes(viewer, entry, isOnCase);
  return row;
};

export const writeEntry = async (viewer, values) => save(viewer, newEntry(viewer, { ...values, ...(await placeOf(viewer, values)) }));

export const changeDraft = async (viewer, draft, sent) => {
  refuseIfFinal(draft);
  // Listeners may refuse the change, or add to `values`.
  const values = { ...sent };
  await emit('draft.changing', { viewer, row: draft, values });
  return save(viewer, { ...draft, ...values, occurredAt: values.occurredAt ?? draft.occurredAt }, draft);
};

const changeMarks = async (viewer, row, marks) => {
  if (row.caseId) await requireCase(viewer, row.caseId, { open: true });
  await emit('entry.saving', { viewer, entry: { ...row, ...marks }, before: row });
  await recordChanges(viewer, entryEntity, row, changesFrom(row, marks));
  return entries.update(viewer, row, marks);
};

export const changeEntry = (viewer, row, values) => {
  const keys = Object.keys(values);
  const onlyMarks = keys.length > 0 && keys.every((key) => markKeys.includes(key));
  return row.state === 'final' && onlyMarks ? changeMarks(viewer, row, values) : changeDraft(viewer, row, values);
};

export const deleteDraft = async (viewer, draft) => {
  refuseIfFinal(draft);
  await emit('draft.deleting', { viewer, row: draft });
  await entries.remove(viewer, draft);
  await announceDrafts(draft);
};
