import { caseEntity } from '../../../common/entities/cases.js';
import { changesFrom } from '../../../common/same.js';
import { isBlank } from '../../../common/text.js';
import { cases, withLists } from '../access/case.js';
import { requireRight } from '../access/checks.js';
import { refuseIfClosed } from '../access/membership.js';
import { badInput, forbidden } from '../errors.js';
import { setCaseMembers } from './assignments.js';
import { checkedCustomFields, readCaseFields } from './caseFields.js';
import { fieldWordsOf, wordsOf } from './caseSearch.js';
import { setGroupsOfCase } from './groups.js';
import { writeLog } from './log.js';
import { emit } from './signals.js';

export const withNameWords = (values) => (values.clientName ? { ...values, nameWords: wordsOf(values.clientName) } : values);

const refuseTeamFields = (values) => {
  const key = Object.keys(values).find((name) => caseEntity.fields[name]?.teamOnly);
  if (key) throw forbidden(`Only the staff on this case can change “${caseEntity.fields[key].label}”.`);
};

/** The columns to store for the values that were sent. */
const toStore = async (viewer, values, before) => {
  if (values.birthDate > viewer.today) throw badInput({ birthDate: 'Birth date must not be in the future.' });
  const stored = { ...withNameWords(values) };
  if (values.status && values.status !== before?.status) stored.closedAt = values.status === 'closed' ? Date.now() : null;
  for (const key of ['address', 'summary']) if (key in values && isBlank(values[key])) stored[key] = null;
  for (const key of ['memberUserIds', 'groupIds']) if (values[key]) stored[key] = values[key].toSorted();
  if (values.customFields) {
    const fields = await readCaseFields();
    stored.customFields = checkedCustomFields(viewer, fields, values.customFields, before?.customFields);
    stored.fieldWords = fieldWordsOf(fields, stored.customFields);
  }
  return stored;
};

const saveLists = async (viewer, row, { memberUserIds, groupIds }) => {
  if (memberUserIds || groupIds) requireRight(viewer, 'admin.cases', 'write');
  if (memberUserIds) await setCaseMembers(viewer, row.id, row.memberUserIds ?? [], memberUserIds);
  if (groupIds) await setGroupsOfCase(row.id, row.groupIds ?? [], groupIds);
};

export const openCase = async (viewer, values) => {
  if (!values.memberUserIds?.includes(viewer.id)) refuseTeamFields(values);
  const row = await cases.insert(viewer, await toStore(viewer, values));
  await saveLists(viewer, row, values);
  return row;
};

export const changeCase = async (viewer, found, values) => {
  const row = withLists(found);
  if (!row.isMember) {
    requireRight(viewer, 'admin.cases', 'write');
    refuseTeamFields(values);
  }
  // Who is on a closed case can still change, so that it can be read.
  const { memberUserIds, groupIds, status = row.status, ...content } = values;
  if (status !== 'open' && Object.keys(changesFrom(row, content)).length) refuseIfClosed(row);

  await emit('case.changing', { viewer, row, values });
  await saveLists(viewer, row, { memberUserIds, groupIds });
  if (status !== row.status) await writeLog(viewer, status === 'closed' ? 'closed' : 'reopened', { caseId: row.id });
  return cases.update(viewer, row, await toStore(viewer, values, row));
};
