import { same } from '../../../common/same.js';
import { postItem, withdrawItem } from '../services/handover/posting.js';
import { on } from '../services/signals.js';

const placeOf = ({ caseId, groupId }) => (caseId ? { caseIds: [caseId] } : { groupId });

// An amendment brings its original back to the top.
on('entry.finalised', ({ viewer, row }) =>
  row.enteredInError ? withdrawItem('entry', row.amendsId) : postItem(viewer, 'entry', row.amendsId ?? row.id, placeOf(row))
);

// An entry's attachments are shown with the entry.
on('file.created', ({ viewer, row }) => !row.forDraft && postItem(viewer, 'file', row.id, placeOf(row)));
on('file.changed', ({ row }) => row.removedAt && withdrawItem('file', row.id));
on('file.deleted', ({ row }) => withdrawItem('file', row.id));

const postAppointment = (viewer, { id, caseIds, groupId, participantUserIds }) =>
  postItem(viewer, 'appointment', id, { caseIds, groupId, userIds: participantUserIds });

// Confirming an appointment or recording its time is no news.
const newsIn = (row) => [row.title, row.start, row.end, row.caseIds, row.groupId, row.participantUserIds, row.state === 'cancelled'];

on('appointment.created', ({ viewer, row }) => postAppointment(viewer, row));
on('appointment.changed', async ({ viewer, row, before }) => {
  if (same(newsIn(row), newsIn(before))) return;
  await withdrawItem('appointment', row.id);
  await postAppointment(viewer, row);
});
on('appointment.deleted', ({ row }) => withdrawItem('appointment', row.id));

on('notice.created', ({ viewer, row }) => postItem(viewer, 'notice', row.id, { userIds: [row.userId] }));
