import { actionEntity, goalEntity, ratingEntity } from '../../../common/entities/goals.js';
import { can } from '../../../common/rights.js';
import { changesFrom } from '../../../common/same.js';
import { api } from '../services/api';
import { useRights } from '../services/signInState';
import { newId } from '../utils/newId';
import { useAllRows, useData } from './reading';
import { recordsAt } from './records';

// A goal shows its trend and counts its open actions.
export const goals = recordsAt('/goals', goalEntity, ['goal.changed', 'rating.changed', 'action.changed']);
export const actions = recordsAt('/actions', actionEntity, ['action.changed']);
export const ratings = recordsAt('/ratings', ratingEntity, ['rating.changed']);

export const useGoalsOfCase = (caseId) => goals.useAll({ caseId }, { enabled: can(useRights(), goalEntity) && Boolean(caseId) });

/** The open actions, and those ticked off today. */
export const useCurrentActions = (caseId) => {
  const rights = useRights();
  return actions.useAll({ caseId, current: can(rights, 'action.done') || undefined }, { enabled: can(rights, actionEntity) });
};

export const useMyDueActions = () => {
  const rights = useRights();
  const enabled = ['action.dueDate', 'action.done', 'action.responsible'].every((right) => can(rights, right));
  return useAllRows('/actions/due', undefined, { events: ['action.changed', 'case.changed'], enabled });
};

export const useChartPoints = (caseId) => useData(`/cases/${caseId}/developments`, undefined, { events: ['rating.changed'], caseId });

export const orderGoals = (caseId, ids) => goals.written(api.post('/goals/order', { caseId, ids }));

/** A rating is never edited. If a try whose answer was lost has stored something else, that one is withdrawn and replaced. */
export const addRating = async (values) => {
  const stored = await ratings.written(api.post('/ratings', values));
  if (!Object.keys(changesFrom(stored, values)).length) return stored;
  if (!stored.withdrawnAt) await ratings.act(stored.id, 'withdraw');
  return ratings.create({ ...values, id: newId() });
};
