import { contactEntity } from '../../../../common/entities/contacts.js';
import { can, canRemove, canWrite } from '../../../../common/rights.js';
import { useContactEditing } from '../../queries/contactGrants';
import { useRights } from '../../services/signInState';

/** What the user's role, their grant and the case's status together allow on a case's contacts. */
export const useContactRights = (caseId, caseStatus) => {
  const rights = useRights();
  const { grant, mayEdit: isApproved, needsApproval } = useContactEditing(caseId);
  const isEditable = caseStatus !== 'closed' && can(rights, contactEntity, 'write');
  const mayEdit = isEditable && isApproved;
  return {
    grant,
    mayEdit,
    mayAsk: isEditable && needsApproval,
    mayAdd: mayEdit && ['name', 'role'].every((key) => canWrite(rights, contactEntity, key)),
    mayArchive: mayEdit && canRemove(rights, contactEntity),
    mayChange: (key) => mayEdit && !contactEntity.fields[key].server && canWrite(rights, contactEntity, key),
  };
};
