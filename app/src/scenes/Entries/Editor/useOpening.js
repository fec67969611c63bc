import { useState } from 'react';
import { caseEntity } from '../../../../../common/entities/cases.js';
import { can } from '../../../../../common/rights.js';
import { appointments } from '../../../queries/appointments';
import { cases } from '../../../queries/cases';
import { contacts } from '../../../queries/contacts';
import { entries } from '../../../queries/entries';
import { groups } from '../../../queries/groups';
import { useMe } from '../../../services/signInState';
import { fileNameOf, fileOf } from '../describeEntry';

const nothingNamed = { status: 404, message: 'Open a case or a group to write an entry in it.' };

const isPending = ({ data, error }) => !data && !error;

/** What the editor's parameters stand for, as a query of `{ start, fileName }`. */
export const useOpening = (params, isNeeded) => {
  const { entryId, amendsId, followsId, caseId, groupId, contactId, appointmentId, occurredAt, clientParticipated } = params;
  const [openedAt] = useState(Date.now);
  const { id: myId, rights } = useMe();
  const linkedId = entryId ?? amendsId ?? followsId;
  const linked = entries.useOne(isNeeded && linkedId);
  const theCase = cases.useOne(isNeeded && !linkedId && can(rights, caseEntity) && caseId);
  const group = groups.useOne(isNeeded && !linkedId && groupId);
  const contact = contacts.useOne(isNeeded && contactId);
  const appointment = appointments.useOne(isNeeded && appointmentId);

  const query = linkedId ? linked : caseId ? theCase : group;
  if (!linkedId && !caseId && !groupId) return { error: nothingNamed };
  // A role may write entries without seeing the case's header.
  const record = query.data ?? (query === theCase && !can(rights, caseEntity) ? {} : undefined);
  if (!record || (contactId && isPending(contact)) || (appointmentId && isPending(appointment))) return { ...query, data: undefined };

  const fileName = record.name ?? fileNameOf(record);
  if (entryId) return { data: { start: record, fileName } };
  const present = [contact.data, ...(appointment.data?.participants ?? [])].filter((person) => person?.name && person.id !== myId);
  const start = {
    ...fileOf(linkedId ? record : { caseId, groupId }),
    amendsId,
    followsId,
    type: (amendsId && record.type) || 'daily',
    occurredAt: Math.min(Number(occurredAt) || appointment.data?.start || (followsId && record.occurredAt) || openedAt, openedAt),
    clientParticipated: String(clientParticipated) === 'true',
    participants: [...new Set(present.map(({ name }) => name))],
  };
  return { data: { start, fileName } };
};
