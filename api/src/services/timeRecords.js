import { appointmentEntity, timeRecordEntity } from '../../../common/entities/calendar.js';
import { can } from '../../../common/rights.js';
import { changesFrom } from '../../../common/same.js';
import { minutesOf, splitEvenly, workSpanProblems } from '../../../common/workingTime.js';
import { appointments } from '../access/appointment.js';
import { requireReadable, requireRight, requireWritable } from '../access/checks.js';
import { refuseIfClosed, requireCase } from '../access/membership.js';
import { timeRecords } from '../access/timeRecord.js';
import { sql } from '../db/sql.js';
import { badInput, conflict, forbidden, notFound } from '../errors.js';
import { announce } from './live/announce.js';
import { writeLog } from './log.js';
import { describeSpan, refuseProblems, writeWithoutOverlap } from './spans.js';
import { requireCategoryInUse } from './timeCategories.js';

const alreadyRecorded = (viewer) => (clash) => {
  const seesTimes = can(viewer.rights, 'timeRecord.start') && can(viewer.rights, 'timeRecord.end');
  return conflict('already_recorded', `You already recorded time ${seesTimes ? describeSpan(clash, viewer.organisation.timeZone) : 'then'}.`);
};

const writeRecord = (viewer, span, write) => {
  refuseProblems(workSpanProblems(span));
  const rule = { table: 'time_records', key: 'userId', span: { ...span, userId: viewer.id }, refusal: alreadyRecorded(viewer) };
  return writeWithoutOverlap(rule, () => write({ minutes: minutesOf(span) }));
};

const insertRecord = (viewer, values) =>
  writeRecord(viewer, values, ({ minutes }) => timeRecords.insert(viewer, { ...values, minutes, userId: viewer.id }));

/** Tells a case's staff that the time submitted on it has changed. */
const announceToCase = ({ id, caseId }) => caseId && announce({ event: 'timeRecord.changed', id, caseId }, { caseId, right: 'timeRecord' });

/** Locks an appointment for the viewer to record their time on, and makes it done. */
const finishAppointment = async (viewer, id) => {
  requireWritable(viewer, appointmentEntity, { state: 'done' });
  const row = await appointments.find(viewer, id, { lock: true });
  if (!row.participantUserIds.includes(viewer.id)) throw forbidden('Only participants record time for an appointment.');
  if (row.state === 'cancelled') throw conflict('wrong_state', 'This appointment was cancelled, so it has no time to record.');
  if (row.end > Date.now()) throw conflict('not_ended', 'Time can be recorded once the appointment has ended.');
  if (row.myTimeRecordIds.length) throw conflict('already_recorded', 'You already recorded your time for this appointment.');
  return appointments.update(viewer, row, { state: 'done' });
};

const casesToCharge = ({ cases }, { caseId, split }) => {
  if (caseId && !cases.some(({ id }) => id === caseId)) throw badInput({ caseId: 'Choose one of the cases of this appointment.' });
  const chosen = cases.filter(({ id }) => !caseId || id === caseId);
  if (!chosen.length) return [null];
  const open = chosen.filter(({ status }) => status !== 'closed');
  if (!open.length) refuseIfClosed(chosen[0]);
  if (open.length > 1 && !split) throw badInput({ caseId: 'Choose one case, or split the time evenly.' });
  return open.map(({ id }) => id);
};

export const recordAppointmentTime = async (viewer, id, choice) => {
  const copied = ['start', 'end', 'categoryId', 'specialist'];
  for (const key of [...copied, 'caseIds']) requireReadable(viewer, appointmentEntity, key);
  requireWritable(viewer, timeRecordEntity, Object.fromEntries([...copied, 'caseId'].map((key) => [key, null])));

  const appointment = await finishAppointment(viewer, id);
  const caseIds = casesToCharge(appointment, choice);
  if (caseIds.length > Math.max(1, minutesOf(appointment))) throw badInput({ split: 'This appointment is too short to split. Choose one case.' });
  const { categoryId, specialist } = appointment;
  for (const [index, span] of splitEvenly(appointment, caseIds.length).entries()) {
    await insertRecord(viewer, { ...span, caseId: caseIds[index], appointmentId: id, categoryId, specialist });
  }
  return appointment;
};

export const addTimeRecord = async (viewer, values) => {
  if (values.caseId) await requireCase(viewer, values.caseId, { open: true });
  await requireCategoryInUse(values);
  if (values.appointmentId) {
    requireRight(viewer, appointmentEntity);
    await finishAppointment(viewer, values.appointmentId);
  }
  return insertRecord(viewer, values);
};

const refuseUnlessOwn = (viewer, row) => {
  if (row.userId !== viewer.id) throw forbidden('Only the person who recorded this time can change it.');
  if (row.state === 'proved') throw conflict('proved', 'This time is part of a signed proof of service, so it cannot be changed.');
};

const prepareChange = async (viewer, row) => {
  refuseUnlessOwn(viewer, row);
  if (row.caseId) refuseIfClosed(await sql`SELECT status FROM cases WHERE id = ${row.caseId}`.first());
  if (row.state === 'submitted') await announceToCase(row);
};

export const changeTimeRecord = async (viewer, row, values) => {
  await prepareChange(viewer, row);
  const changes = changesFrom(row, values);
  if (!Object.keys(changes).length) return row;
  if (row.state === 'submitted') requireWritable(viewer, timeRecordEntity, { state: 'open' });
  if (changes.caseId) await requireCase(viewer, changes.caseId, { open: true });
  await requireCategoryInUse(changes);
  return writeRecord(viewer, { ...row, ...changes }, ({ minutes }) => timeRecords.update(viewer, row, { ...changes, minutes, state: 'open' }));
};

export const deleteTimeRecord = async (viewer, row) => {
  await prepareChange(viewer, row);
  await timeRecords.remove(viewer, row);
};

/** Those of the records that the viewer may see, in order of time. They are locked in order of id, so that two callers cannot block each other. */
export const lockTimeRecords = async (viewer, ids) => {
  const where = sql`WHERE time_records.id = ANY(${ids}) AND ${timeRecords.scope(viewer)}`;
  await sql`SELECT 1 FROM time_records ${where} ORDER BY id FOR NO KEY UPDATE`.run();
  return sql`${timeRecords.select(viewer)} ${where} ORDER BY start, id`.all();
};

/** Moves locked records to another state in one statement, since a proof can hold hundreds. */
export const setStateOf = async (viewer, rows, state) => {
  await sql`UPDATE time_records SET state = ${state}, version = version + 1 WHERE id = ANY(${rows.map(({ id }) => id)})`.run();
  for (const { id, caseId } of rows) await writeLog(viewer, 'changed', { caseId, entity: 'timeRecord', recordId: id });
  for (const { id, caseId, userId } of new Map(rows.map((row) => [`${row.caseId} ${row.userId}`, row])).values()) {
    await announce({ event: 'timeRecord.changed', id, caseId: caseId ?? undefined }, { caseId, userIds: [userId], right: 'timeRecord' });
  }
};

export const submitTimeRecords = async (viewer, ids) => {
  requireWritable(viewer, timeRecordEntity, { state: 'submitted' });
  const rows = await lockTimeRecords(viewer, ids);
  if (rows.length < ids.length) throw notFound('Time record');
  for (const row of rows) refuseUnlessOwn(viewer, row);
  const open = rows.filter(({ state }) => state === 'open');
  await setStateOf(viewer, open, 'submitted');
  return (await lockTimeRecords(viewer, ids)).map((row) => timeRecords.present(viewer, row));
};
