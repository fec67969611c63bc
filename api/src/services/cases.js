import { foldedWords } from '../../../common/text.js';
import { cases } from '../access/case.js';
import { requireRight } from '../access/checks.js';
import { refuseIfClosed } from '../access/membership.js';
import { allOf, sql } from '../db/sql.js';
import { setCaseMembers } from './assignments.js';
import { setGroupsOfCase } from './groups.js';
import { emit } from './signals.js';

// Each word has a space before it, so that LIKE can ask for the beginning of any word.
const withNameWords = (values) => (values.clientName ? { ...values, nameWords: ` ${foldedWords(values.clientName).join(' ')}` } : values);

export const clientNameMatches = (query) => allOf(...foldedWords(query).map((word) => sql`cases."nameWords" LIKE ${`% ${word}%`}`));

const saveLists = async (viewer, row, { memberUserIds, groupIds }) => {
  if (memberUserIds || groupIds) requireRight(viewer, 'admin.cases', 'write');
  if (memberUserIds) await setCaseMembers(viewer, row.id, row.memberUserIds ?? [], memberUserIds);
  if (groupIds) await setGroupsOfCase(row.id, row.groupIds ?? [], groupIds);
};

export const openCase = async (viewer, values) => {
  const row = await cases.insert(viewer, withNameWords(values));
  await saveLists(viewer, row, values);
  return row;
};

export const changeCase = async (viewer, row, values) => {
  if (!row.isMember) requireRight(viewer, 'admin.cases', 'write');
  const { memberUserIds, groupIds, status, ...content } = values;
  if (Object.keys(content).length) refuseIfClosed({ status: status === 'open' ? status : row.status });
  await emit('case.changing', { viewer, row, values });
  await saveLists(viewer, row, { memberUserIds, groupIds });
  return cases.update(viewer, row, withNameWords(values));
};
