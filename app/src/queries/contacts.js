import { contactEntity } from '../../../common/entities/contacts.js';
import { can } from '../../../common/rights.js';
import { useRights } from '../services/signInState';
import { useStatusFilter } from './cases';
import { useData, usePages } from './reading';
import { recordsAt } from './records';

// A contact is shown with its client's name and its case's status.
const events = ['contact.updated', 'case.changed'];

export const contacts = recordsAt('/contacts', contactEntity, events);

// Few at a time, since a live change draws them all again.
const CHANGES_PER_PAGE = 6;

/** It follows the contact's version and not the live event, so that it never holds up the changed contact itself. */
export const useContactHistory = ({ id, version }) =>
  usePages(`/contacts/${id}/history`, { limit: CHANGES_PER_PAGE, version }, { keepPrevious: true });

/** Contacts and clients that match a search, or all of them. */
export const usePeople = (q, options) => usePages('/people', { q: q || undefined }, { events, keepPrevious: true, ...options });

export const useLikelyDuplicates = ({ caseId, name, phone }) =>
  useData('/contacts/duplicates', { caseId, name, phone }, { events, keepPrevious: true }).data ?? [];

/** The open cases whose contacts the user can reach: their own, or the register for the administration. */
export const useContactCases = (q) => {
  const rights = useRights();
  const path = can(rights, 'admin.cases') && can(rights, 'admin.approvals') ? '/admin/cases' : '/cases';
  const params = { q: q || undefined, ...useStatusFilter('open') };
  return usePages(path, params, { events: ['case.changed'], keepPrevious: true }).data ?? [];
};
