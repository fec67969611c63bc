import { contactEntity } from '../../../common/entities/contacts.js';
import { canRead } from '../../../common/rights.js';
import { changesFrom } from '../../../common/same.js';
import { requireRemovable } from '../access/checks.js';
import { contacts, requireContactCase } from '../access/contact.js';
import { refuseIfClosed } from '../access/membership.js';
import { conflict } from '../errors.js';
import { significantDigits } from '../utils/phoneNumbers.js';
import { requireGrants } from './contactGrants.js';
import { searchPeople } from './people/search.js';

const MOST_DUPLICATES = 3;
const SHORTEST_WHOLE_NUMBER = 6;

export const stampOf = (viewer) => ({ updatedBy: viewer.id, updatedAt: Date.now() });

const requireEditable = async (viewer, caseId) => {
  const found = await requireContactCase(viewer, caseId);
  await requireGrants(viewer, [caseId]);
  refuseIfClosed(found);
};

const update = async (viewer, contact, values) => {
  await requireEditable(viewer, contact.caseId);
  return Object.keys(changesFrom(contact, values)).length ? contacts.update(viewer, contact, { ...values, ...stampOf(viewer) }) : contact;
};

export const addContact = async (viewer, values) => {
  await requireEditable(viewer, values.caseId);
  return contacts.insert(viewer, { ...values, ...stampOf(viewer) });
};

export const changeContact = (viewer, contact, values) => {
  if (contact.archived) throw conflict('contact_archived', 'This contact is archived. Restore it to make changes.');
  return update(viewer, contact, values);
};

export const setArchived = async (viewer, id, archived) => {
  requireRemovable(viewer, contactEntity);
  return contacts.presentWritten(viewer, await update(viewer, await contacts.find(viewer, id, { lock: true }), { archived }));
};

/** The case's contacts, archived ones too, who may be the person being added: by a similar name or by the same number. */
export const likelyDuplicates = async (viewer, { caseId, name = '', phone = '' }) => {
  await requireContactCase(viewer, caseId);
  const isWholeNumber = significantDigits(phone, viewer.organisation.country).length >= SHORTEST_WHOLE_NUMBER;
  const searches = [/\p{L}{3}/u.test(name) && canRead(viewer.rights, contactEntity, 'name') && name, isWholeNumber && phone.replace(/\p{L}/gu, '')];
  const found = new Map();
  for (const q of searches.filter(Boolean)) {
    const { data } = await searchPeople(viewer, { q, caseId, kind: 'contact', archived: null, limit: MOST_DUPLICATES });
    for (const contact of data) found.set(contact.id, contact);
  }
  return [...found.values()].slice(0, MOST_DUPLICATES);
};
