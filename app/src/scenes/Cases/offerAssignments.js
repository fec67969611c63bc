import { MOST_ASSIGNMENTS } from '../../../../common/caseForms.js';
import { countOf } from '../../../../common/text.js';
import { assignMany } from '../../queries/cases';
import { fetchMissingAssignments } from '../../queries/groups';
import { confirm, toast } from '../../services/dialogs';
import { signInState } from '../../services/signInState';
import { mayAssign } from './caseRights';

export const addedTo = (before, after) => (after ?? []).filter((id) => !before?.includes(id));

const describe = (missing) => {
  const people = new Map(missing.map(({ userId, userName }) => [userId, userName]));
  const lines = [...people].map(([id, name]) => `${name}: ${countOf(missing.filter(({ userId }) => userId === id).length, 'case')}`);
  return `Being in a group does not open its cases. Assigning gives them the whole file.\n\n${lines.join('\n')}`;
};

const offer = async (group, added) => {
  const missing = await fetchMissingAssignments(group.id, added);
  const title = `Assign the staff of ${group.name} to its cases?`;
  if (!missing.length || !(await confirm({ title, message: describe(missing), action: 'Assign', cancel: 'Not now' }))) return;
  await assignMany(missing);
  if (missing.length === MOST_ASSIGNMENTS) await offer(group, added);
};

/** After people or cases joined a group (`added` has `userIds` or `caseIds`), offers the assignments that they lack. */
export const offerAssignments = async (group, added) => {
  if (!Object.values(added).some((ids) => ids.length) || !mayAssign(signInState.get().user.rights)) return;
  await offer(group, added).catch((error) => toast(`The group's staff were not assigned. ${error.message}`, { error: true }));
};

/** The same for a case, in each group that is not among its earlier ones. */
export const offerStaffOfGroups = async (theCase, earlierGroupIds) => {
  const joined = (theCase.groups ?? []).filter(({ id }) => !earlierGroupIds?.includes(id));
  for (const group of joined) await offerAssignments(group, { caseIds: [theCase.id] });
};
