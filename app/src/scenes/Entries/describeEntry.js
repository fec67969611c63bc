import { entryEntity } from '../../../../common/entities/entries.js';
import { canWrite } from '../../../../common/rights.js';

/** `{ caseId }` or `{ groupId }` */
export const fileOf = ({ caseId, groupId }) => (caseId ? { caseId } : { groupId });

export const fileNameOf = ({ clientName, groupName }) => clientName ?? groupName ?? 'Client';

/** The arguments for `navigate` that open an entry's file. */
export const fileRouteOf = ({ caseId, groupId }) => (caseId ? ['Case', { caseId }] : ['Group', { groupId }]);

export const typeLabelOf = ({ type }) => entryEntity.fields.type.choices[type];

export const canWriteEntries = (rights) => ['type', 'text'].every((key) => canWrite(rights, entryEntity, key));

export const canWriteTogether = (rights) => canWriteEntries(rights) && canWrite(rights, entryEntity, 'clientParticipated');

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
