import { createHash, randomUUID } from 'node:crypto';
import { entitiesWithRights } from '../../../common/entities/index.js';
import { calendarOf, proofOf, spanOn } from './calendar.js';
import { changeEntry, handOver, SIGNATURE } from './together.js';
import { uploadForm } from './upload.js';

const carriers = {
  name: (word) => word,
  text: (word) => word,
  names: (word) => [word],
  email: (word) => `${word}@example.org`,
  phone: (word) => `030 ${word}`,
};

// The server chooses these.
const notFromUsers = ['file.mime', 'file.storagePath', 'proof.signaturePath'];

const textFields = Object.values(entitiesWithRights).flatMap(({ name, fields, rightFields }) =>
  rightFields.filter((key) => fields[key].kind in carriers).map((key) => ({ right: `${name}.${key}`, kind: fields[key].kind }))
);

// Unlike one another throughout, because people search forgives typing mistakes.
const spelledFrom = (alphabet, seed) =>
  [...createHash('sha256').update(seed).digest().subarray(0, 11)].map((byte) => alphabet[byte % alphabet.length]).join('');

const caseFieldId = randomUUID();
const answerId = randomUUID();
const otherRights = ['entry.statements', 'entry.answers', `entry.${answerId}`, 'case.customFields', `case.${caseFieldId}`];

/** For each right over a field that holds users' text, a word or number that stands nowhere else. A new field joins by itself. */
export const markers = {
  ...Object.fromEntries(
    [...textFields.filter(({ right }) => !notFromUsers.includes(right)), ...otherRights.map((right) => ({ right }))].map(({ right, kind }, index) => [
      right,
      spelledFrom(kind === 'phone' ? '123456789' : 'bcdfghjklmnpqrstvwxz', String(index)),
    ])
  ),
  'case.birthDate': '1987-07-13',
};

/** Every marked field that a create or patch of the entity takes. The suffix makes a changed value, and so a history. */
const markedFields = (name, suffix = '') => {
  const { fields } = entitiesWithRights[name];
  const keys = Object.keys(fields).filter((key) => markers[`${name}.${key}`] && !fields[key].server && fields[key].kind in carriers);
  return Object.fromEntries(keys.map((key) => [key, carriers[fields[key].kind](markers[`${name}.${key}`] + suffix)]));
};

/** Fills the world's case through the API, with a marker in every field. Gives the records, each with the `path` of its kind. */
export const plantMarkers = async (world) => {
  const { admin, member, caseId, groupId } = world;
  const planted = [];
  const note = (path, record) => planted[planted.push({ ...record, path }) - 1];
  const add = async (path, name, values) => {
    const { id, version } = await member.post(path, { ...values, ...markedFields(name, '0') });
    return note(path, await member.patch(`${path}/${id}`, { version, ...markedFields(name) }));
  };

  const question = (id) => ({ id, kind: 'text', label: 'Referred by' });
  const caseFields = [question(caseFieldId), question(randomUUID())];
  const questions = [question(answerId), question(randomUUID())];
  await admin.patch('/case-fields', { version: (await admin.get('/case-fields')).version, fields: caseFields });
  const procedure = await admin.post('/procedures', { name: 'Intake', fields: questions });

  const changeCase = async (values) => member.patch(`/cases/${caseId}`, { version: (await member.get(`/cases/${caseId}`)).version, ...values });
  const customFields = { [caseFieldId]: markers[`case.${caseFieldId}`], [caseFields[1].id]: markers['case.customFields'] };
  await changeCase({ ...markedFields('case', '0'), birthDate: markers['case.birthDate'], customFields });
  note('/cases', await changeCase(markedFields('case')));

  const goal = await add('/goals', 'goal', { caseId, targetDate: '2199-01-01' });
  await add('/actions', 'action', { goalId: goal.id, dueDate: '2020-01-01', responsible: 'staff', responsibleUserId: member.id });
  note('/ratings', await member.post('/ratings', { goalId: goal.id, value: 3, ...markedFields('rating') }));
  await add('/contacts', 'contact', { caseId, guardian: true });

  const file = note('/files', await member.post('/files', uploadForm({ caseId }, { name: `${markers['file.name']}.pdf` })));
  const draft = await add('/entries', 'entry', {
    caseId,
    type: 'technical',
    significant: true,
    goalIds: [goal.id],
    goalRatings: [{ goalId: goal.id, value: 4, note: markers['rating.note'] }],
    attachmentIds: [file.id],
    procedureId: procedure.id,
    answers: { [answerId]: markers[`entry.${answerId}`], [questions[1].id]: markers['entry.answers'] },
  });
  const device = await handOver(world, member, { entryId: draft.id });
  await device.write({
    clientWords: markers['entry.clientWords'],
    statements: [{ name: 'Mother', text: markers['entry.statements'] }],
    clientRatings: [{ goalId: goal.id, value: 5, note: markers['rating.note'] }],
    agreements: [{ text: markers['action.text'], goalId: goal.id }],
  });
  await device.write({ clientResponse: 'partly', clientComment: markers['entry.clientComment'], signature: SIGNATURE });
  await changeEntry(member, draft.id, { state: 'final' });
  note('/entries', await member.post('/entries', { amendsId: draft.id, caseId, type: 'daily', state: 'final', ...markedFields('entry') }));
  await add('/entries', 'entry', { caseId, type: 'daily' });

  const review = await add('/reviews', 'review', { caseId, entryIds: [draft.id] });
  await member.patch(`/reviews/${review.id}`, { version: review.version, state: 'final' });

  const calendar = await calendarOf(world);
  const when = { ...spanOn('2025-03-20', '10:00', '11:00'), caseIds: [caseId], resourceId: (await calendar.addResource()).id };
  const appointment = await add('/appointments', 'appointment', calendar.appointment(member, when));
  await member.post(`/appointments/${appointment.id}/cancel`, { reason: markers['appointment.cancelReason'] });
  // The group's staff see this one, and must learn nothing of the case from it.
  note('/appointments', await calendar.plan(member, { ...spanOn('2025-03-22', '10:00', '11:00'), caseIds: [caseId], groupId }));
  const record = note('/time-records', await calendar.submit(member, { ...spanOn('2025-03-21', '10:00', '11:00'), caseId }));
  note('/proofs', await member.post('/proofs', proofOf([record])));

  return planted;
};
