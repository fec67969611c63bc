import { entryEntity } from '../../../common/entities/entries.js';
import { can } from '../../../common/rights.js';
import { useRights } from '../services/signInState';
import { useData, usePages } from './reading';

/** For the client's copy of a period: what is `leftOut` by itself, and the `entries` that remain. */
export const useClientCopy = (caseId, dates, enabled) => {
  const rights = useRights();
  const events = ['entry.changed', 'case.changed', 'contact.updated'];
  const leftOut = useData(`/cases/${caseId}/export/left-out`, dates, { events, caseId, enabled });
  const standing = { caseId, state: 'final', amendments: false, enteredInError: false, ...leftOut.data?.period };
  const entries = usePages('/entries', can(rights, 'entry.notForClient') ? { ...standing, notForClient: false } : standing, {
    events: ['entry.changed'],
    enabled: enabled && Boolean(leftOut.data) && can(rights, entryEntity),
  });
  return { leftOut, entries };
};
