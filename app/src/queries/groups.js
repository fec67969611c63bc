import { groupEntity } from '../../../common/entities/organisation.js';
import { api } from '../services/api';
import { recordsAt } from './records';

// More would not fit into an address.
const MOST_IDS = 150;

export const groups = recordsAt('/groups', groupEntity, ['group.changed']);

/** The pairs of a group's staff and cases that are not assigned, among those that involve one of these people or cases. */
export const fetchMissingAssignments = (groupId, { userIds = [], caseIds = [] }) => {
  const involved = userIds.length + caseIds.length > MOST_IDS ? {} : { userIds: userIds.join(), caseIds: caseIds.join() };
  return api.get(`/groups/${groupId}/missing-assignments`, involved);
};
