import { ratingEntity } from '../../../common/entities/goals.js';
import { requireWritable } from '../access/checks.js';
import { passActionsOn, releaseActions, removeOpenActionsOfEntry } from '../services/actions.js';
import { requireGoalsOfCase } from '../services/goals.js';
import { announce } from '../services/live/announce.js';
import { storeStaffRatings, withdrawRatingsOfEntry } from '../services/ratings.js';
import { on } from '../services/signals.js';

const goalIdsOf = (ratings) => (ratings ?? []).map(({ goalId }) => goalId);
const notesOf = (ratings) => (ratings ?? []).map(({ note }) => note).filter(Boolean);
const added = (items, known = []) => items.filter((item) => !known.includes(item));

on('entry.saving', async ({ viewer, entry, before }) => {
  // Goals are never removed, so an autosave need not check again those that it already has.
  await requireGoalsOfCase(entry.caseId, added(entry.goalIds, before?.goalIds), 'goalIds');
  await requireGoalsOfCase(entry.caseId, added(goalIdsOf(entry.goalRatings), goalIdsOf(before?.goalRatings)), 'goalRatings');
  if (added(notesOf(entry.goalRatings), notesOf(before?.goalRatings)).length) requireWritable(viewer, ratingEntity, { note: '' });
  if (entry.state !== 'final' || before?.state === 'final') return;
  // An entry that rates a goal is about that goal.
  entry.goalIds = [...new Set([...entry.goalIds, ...goalIdsOf(entry.goalRatings), ...goalIdsOf(entry.clientRatings)])];
});

on('entry.finalised', ({ viewer, row }) => !row.enteredInError && storeStaffRatings(viewer, row, row.goalRatings));

on('entry.enteredInError', async ({ viewer, row }) => {
  await withdrawRatingsOfEntry(viewer, row.id);
  await removeOpenActionsOfEntry(viewer, row.id);
});

on('assignment.ended', ({ viewer, caseId, userId }) => releaseActions(viewer, { caseId, userId }));

on('user.deactivated', ({ viewer, row }) => releaseActions(viewer, { userId: row.id }));

on('cases.handedOver', ({ viewer, actions, ...handover }) => actions && passActionsOn(viewer, handover));

// A goal shows its trend and counts its open actions, so it changes with them.
for (const signal of ['rating.created', 'rating.changed', 'action.created', 'action.changed', 'action.deleted']) {
  const [right] = signal.split('.');
  on(signal, ({ row: { goalId, caseId } }) => goalId && announce({ event: 'goal.changed', id: goalId, caseId }, { caseId, right }));
}
