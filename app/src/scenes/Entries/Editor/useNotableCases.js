import { can } from '../../../../../common/rights.js';
import { cases } from '../../../queries/cases';
import { useRights } from '../../../services/signInState';

/** My cases that can take a note in a group's entry: the group's open ones, and any that has a note already. */
export const useNotableCases = (draft) => {
  const { groupId, amendsId } = draft.place;
  const enabled = can(useRights(), 'case.clientName') && Boolean(groupId) && !amendsId;
  const mine = cases.useAll(undefined, { enabled }).data;
  const hasNote = (id) => draft.read().caseNotes.some(({ caseId }) => caseId === id);
  const canTakeNote = ({ id, status, groupIds }) => (status !== 'closed' && groupIds?.includes(groupId)) || hasNote(id);
  return enabled && mine ? mine.filter(canTakeNote) : [];
};
