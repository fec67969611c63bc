import { randomUUID } from 'node:crypto';
import { finalProblems } from '../../../common/entryRules.js';
import { entries } from '../access/entry.js';
import { requireCase, requireGroup } from '../access/membership.js';
import { badInput, conflict } from '../errors.js';
import { emit } from './signals.js';

const refuseIfFinal = (row) => {
  if (row.state === 'final') throw conflict('entry_final', 'This entry is final. Add an amendment to correct it.');
};

const placeOf = async (viewer, { caseId, groupId, amendsId }) => {
  if (amendsId) {
    const original = await entries.find(viewer, amendsId);
    if (original.state !== 'final') throw conflict('entry_draft', 'A draft is edited, not amended.');
    return { caseId: original.caseId, groupId: original.groupId, amendsId: original.amendsId ?? original.id };
  }
  if (Boolean(caseId) === Boolean(groupId)) throw badInput({ caseId: 'An entry belongs to either a case or a group.' });
  await (caseId ? requireCase(viewer, caseId, { open: true }) : requireGroup(viewer, groupId));
  return { caseId, groupId };
};

const defaults = Object.fromEntries(
  Object.entries(entries.entity.fields).flatMap(([key, field]) => (field.virtual ? [] : [[key, field.default ?? null]]))
);

const save = async (viewer, entry, before) => {
  await emit('entry.saving', { viewer, entry, before });
  if (entry.state === 'final') {
    const problems = finalProblems(entry, Date.now());
    if (problems) throw badInput(problems);
    entry.finalizedAt = Date.now();
  }
  const row = await (before ? entries.update(viewer, before, entry) : entries.insert(viewer, entry));
  if (row.state === 'final') await emit('entry.finalised', { viewer, row });
  return row;
};

export const writeEntry = async (viewer, values) => {
  const now = Date.now();
  const own = { id: values.id ?? randomUUID(), authorId: viewer.id, createdAt: now, occurredAt: values.occurredAt ?? now };
  return save(viewer, { ...defaults, ...values, ...(await placeOf(viewer, values)), ...own });
};

export const changeDraft = async (viewer, draft, sent) => {
  refuseIfFinal(draft);
  // Listeners may refuse the change, or add to `values`.
  const values = { ...sent };
  await emit('draft.changing', { viewer, row: draft, values });
  return save(viewer, { ...draft, ...values, occurredAt: values.occurredAt ?? draft.occurredAt }, draft);
};

export const deleteDraft = async (viewer, draft) => {
  refuseIfFinal(draft);
  await emit('draft.deleting', { viewer, row: draft });
  await entries.remove(viewer, draft);
};
