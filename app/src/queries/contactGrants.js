import { contactEditGrantEntity } from '../../../common/entities/contacts.js';
import { can } from '../../../common/rights.js';
import { api } from '../services/api';
import { useMe, useRights } from '../services/signInState';
import { useData } from './reading';
import { recordsAt } from './records';

const events = ['grant.changed'];

export const contactGrants = recordsAt('/contact-grants', contactEditGrantEntity, events);

export const useIsApprover = () => can(useRights(), 'admin.approvals', 'write');

/** Whether the user may edit a case's contact details, and otherwise their `grant`, if they ever asked. */
export const useContactEditing = (caseId) => {
  const isApprover = useIsApprover();
  const { data } = contactGrants.useAll({ caseId, userId: useMe().id }, { enabled: Boolean(caseId) && !isApprover });
  const grant = data?.[0];
  const mayEdit = isApprover || grant?.state === 'approved';
  return { grant, mayEdit, needsApproval: Boolean(data) && !mayEdit };
};

export const useRequestCount = () => useData('/contact-grants/count', undefined, { events, enabled: useIsApprover() }).data?.requested ?? 0;

/** `decision` is 'approve', 'decline' or 'revoke'. */
export const decideOn = (ids, decision, reason) => contactGrants.written(api.post('/contact-grants/decide', { ids, decision, reason }));
