import { proofEntity, timeRecordEntity } from '../../../common/entities/calendar.js';
import { periodProblems, totalMinutesOf } from '../../../common/workingTime.js';
import { requireReadable, requireWritable } from '../access/checks.js';
import { requireCase } from '../access/membership.js';
import { proofs } from '../access/proof.js';
import { inTransaction } from '../db/transaction.js';
import { conflict } from '../errors.js';
import { endOfDate, startOfDate } from '../utils/zonedTime.js';
import { withStoredSignature } from './signatures.js';
import { refuseProblems } from './spans.js';
import { lockTimeRecords, setStateOf } from './timeRecords.js';

const signedFields = ['id', 'start', 'end', 'minutes', 'categoryId', 'categoryName', 'specialist', 'userId', 'userName'];

const refuseUnlessAsShown = (viewer, proof, rows) => {
  if (rows.some(({ state, caseId }) => state === 'proved' && caseId === proof.caseId)) {
    throw conflict('already_proved', 'Some of this time is already part of another proof.');
  }
  const { timeZone } = viewer.organisation;
  const [from, to] = [startOfDate(proof.periodFrom, timeZone), endOfDate(proof.periodTo, timeZone)];
  if (rows.some(({ start }) => start >= endOfDate(viewer.today, timeZone))) {
    throw conflict('not_ended', 'Some of this time is on a day that is still to come, so it cannot be signed for yet.');
  }
  const isAsShown = ({ id, version, state, caseId, start }) =>
    state === 'submitted' && caseId === proof.caseId && start >= from && start < to && (proof.timeRecordVersions?.[id] ?? version) === version;
  if (rows.length < proof.timeRecordIds.length || !rows.every(isAsShown) || totalMinutesOf(rows) !== proof.totalMinutes) {
    throw conflict('records_changed', 'This is not the time that is now submitted for this case and period. Please check it and sign again.');
  }
};

const storeProof = async (viewer, values, signaturePath) => {
  await requireCase(viewer, values.caseId, { open: true });
  const rows = await lockTimeRecords(viewer, values.timeRecordIds);
  // Stored before the check, so that a second copy of this request is answered as a repeat and not as a rival.
  const row = await proofs.insert(viewer, {
    ...values,
    records: rows.map((record) => Object.fromEntries(signedFields.map((key) => [key, record[key]]))),
    signaturePath,
    signedAt: Date.now(),
  });
  refuseUnlessAsShown(viewer, values, rows);
  await setStateOf(viewer, rows, 'proved');
  return row;
};

export const signProof = (viewer, body) =>
  proofs.create(viewer, body, async (values) => {
    for (const key of ['caseId', 'start', 'minutes']) requireReadable(viewer, timeRecordEntity, key);
    requireWritable(viewer, timeRecordEntity, { state: 'proved' });
    refuseProblems(periodProblems(values));
    await requireCase(viewer, values.caseId, { open: true });
    return withStoredSignature(values.signature, (signaturePath) => inTransaction(() => storeProof(viewer, values, signaturePath)));
  });

export const confirmProof = (viewer, row) => {
  const values = { state: 'confirmed', confirmedBy: viewer.id, confirmedAt: Date.now() };
  requireWritable(viewer, proofEntity, values);
  if (row.state === 'confirmed') throw conflict('wrong_state', 'This proof is already confirmed.');
  return proofs.update(viewer, row, values);
};
