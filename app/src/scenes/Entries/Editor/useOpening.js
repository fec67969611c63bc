import { useState } from 'react';
import { caseEntity } from '../../../../../common/entities/cases.js';
import { can } from '../../../../../common/rights.js';
import { cases } from '../../../queries/cases';
import { contacts } from '../../../queries/contacts';
import { entries } from '../../../queries/entries';
import { groups } from '../../../queries/groups';
import { useRights } from '../../../services/signInState';
import { fileNameOf, fileOf } from '../describeEntry';

const nothingNamed = { status: 404, message: 'Open a case or a group to write an entry in it.' };

/** What the editor's parameters stand for, as a query of `{ start, fileName }`. */
export const useOpening = ({ entryId, amendsId, followsId, caseId, groupId, contactId, occurredAt, clientParticipated }, isNeeded) => {
  const [openedAt] = useState(Date.now);
  const rights = useRights();
  const linkedId = entryId ?? amendsId ?? followsId;
  const linked = entries.useOne(isNeeded && linkedId);
  const theCase = cases.useOne(isNeeded && !linkedId && can(rights, caseEntity) && caseId);
  const group = groups.useOne(isNeeded && !linkedId && groupId);
  const contact = contacts.useOne(isNeeded && contactId);

  const query = linkedId ? linked : caseId ? theCase : group;
  if (!linkedId && !caseId && !groupId) return { error: nothingNamed };
  // A role may write entries without seeing the case's header.
  const record = query.data ?? (query === theCase && !can(rights, caseEntity) ? {} : undefined);
  if (!record || (contactId && !contact.data && !contact.error)) return { ...query, data: undefined };

  const fileName = record.name ?? fileNameOf(record);
  if (entryId) return { data: { start: record, fileName } };
  const start = {
    ...fileOf(linkedId ? record : { caseId, groupId }),
    amendsId,
    followsId,
    type: (amendsId && record.type) || 'daily',
    occurredAt: Math.min(Number(occurredAt) || (followsId && record.occurredAt) || openedAt, openedAt),
    clientParticipated: String(clientParticipated) === 'true',
    participants: contact.data?.name ? [contact.data.name] : [],
  };
  return { data: { start, fileName } };
};
