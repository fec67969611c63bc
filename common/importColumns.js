import { caseEntity } from './entities/cases.js';
import { contactEntity } from './entities/contacts.js';

/** The fields of a contact that an import can fill. */
export const importedFields = Object.keys(contactEntity.fields).filter((key) => !contactEntity.fields[key].server && key !== 'caseId');

/** What a column of an imported file can be taken for, with its label. */
export const columnTargets = {
  clientName: caseEntity.fields.clientName.label,
  clientFirstName: "Client's first name",
  clientLastName: "Client's last name",
  birthDate: "Client's birth date",
  firstName: 'First name',
  lastName: 'Last name',
  ...Object.fromEntries(importedFields.map((key) => [key, contactEntity.fields[key].label])),
};

/** Several columns may be taken for one of these. Their cells are then joined like this. */
export const joinedTargets = { address: ', ', notes: '\n' };
