import { isBlank } from '../../../common/text.js';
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

const finalValues = (entry) => {
  if (isBlank(entry.text) && isBlank(entry.clientWords)) throw badInput({ text: 'Text is required.' });
  return { finalizedAt: Date.now() };
};

export const writeEntry = async (viewer, values) => {
  const entry = { ...values, ...(await placeOf(viewer, values)), authorId: viewer.id, occurredAt: values.occurredAt ?? Date.now() };
  const row = await entries.insert(viewer, entry.state === 'final' ? { ...entry, ...finalValues(entry) } : entry);
  if (row.state === 'final') await emit('entry.finalised', { viewer, row });
  return row;
};

export const changeDraft = async (viewer, draft, sent) => {
  refuseIfFinal(draft);
  // Listeners may refuse the change, or add to `values`.
  const values = { ...sent };
  await emit('draft.changing', { viewer, row: draft, values });
  const row = await entries.update(viewer, draft, values.state === 'final' ? { ...values, ...finalValues({ ...draft, ...values }) } : values);
  if (row.state === 'final') await emit('entry.finalised', { viewer, row });
  return row;
};

export const deleteDraft = async (viewer, draft) => {
  refuseIfFinal(draft);
  await emit('draft.deleting', { viewer, row: draft });
  await entries.remove(viewer, draft);
};
