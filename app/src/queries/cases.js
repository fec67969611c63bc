import { useQueryClient } from '@tanstack/react-query';
import { caseEntity } from '../../../common/entities/cases.js';
import { can } from '../../../common/rights.js';
import { api } from '../services/api';
import { useRights } from '../services/signInState';
import { useAllRows, usePages } from './reading';
import { recordsAt } from './records';

const events = ['case.changed', 'group.changed', 'user.changed'];

export const cases = recordsAt('/cases', caseEntity, events);

/** The filter for cases in a state. Someone who may not see the state gets them all. */
export const useStatusFilter = (status) => (can(useRights(), 'case.status') ? { status } : {});

/** My cases, with what has been written in them kept up to date. */
export const useMyCases = (params, options) => cases.usePages(params, { events: [...events, 'entry.changed'], ...options });

export const useMyOpenCases = () => useMyCases(useStatusFilter('open'), { enabled: can(useRights(), caseEntity) });

/** A case. One that is already in a list is shown from there while it is fetched. */
export const useCase = (caseId) => {
  const queryClient = useQueryClient();
  const placeholderData = () =>
    queryClient
      .getQueriesData({ queryKey: ['/cases', 'pages'], type: 'active' })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.data) ?? [])
      .find(({ id }) => id === caseId);
  return cases.useOne(caseId, { caseId, placeholderData });
};

export const nameOfCase = (theCase) => theCase?.clientName ?? 'Case';

/** My open cases as a picker's options. A closed one is offered only if among the `chosen` ids. */
export const useCaseOptions = (chosen = []) =>
  (cases.useAll(undefined, { enabled: can(useRights(), caseEntity) }).data ?? [])
    .filter(({ id, status }) => status !== 'closed' || chosen.includes(id))
    .map((theCase) => ({ value: theCase.id, label: nameOfCase(theCase) }));

export const useRegister = (params, options) => usePages('/admin/cases', params, { events, ...options });

export const useWholeRegister = (params, options) => useAllRows('/admin/cases', params, { events, ...options });

export const useCaseHistory = (caseId, field) => usePages(`/cases/${caseId}/history`, { field }, { events, caseId });

export const assign = (caseId, { userId, ...terms }) => cases.written(api.put(`/cases/${caseId}/members/${userId}`, terms));

export const unassign = (caseId, userId) => cases.written(api.delete(`/cases/${caseId}/members/${userId}`));

export const assignMany = (pairs) =>
  cases.written(api.post('/assignments', { assignments: pairs.map(({ caseId, userId }) => ({ caseId, userId })) }));

export const handCasesOver = (substitution) => cases.written(api.post('/substitutions', substitution));

/** Takes any of `caseId`, `groupId` and `userId`. */
export const countDrafts = async (params) => (await api.get('/drafts/count', params)).count;
