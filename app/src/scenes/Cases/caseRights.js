import { caseEntity } from '../../../../common/entities/cases.js';
import { entryEntity } from '../../../../common/entities/entries.js';
import { can, canWrite } from '../../../../common/rights.js';

export const isClosed = (theCase) => theCase.status === 'closed';

export const mayAdminister = (rights) => can(rights, 'admin.cases', 'write');

export const mayAssign = (rights) => mayAdminister(rights) && canWrite(rights, caseEntity, 'memberUserIds');

export const mayOpenCases = (rights) => mayAdminister(rights) && canWrite(rights, caseEntity, 'clientName');

/** Whether one of a case's fields can be changed now. */
export const mayChange = (rights, theCase, key) =>
  canWrite(rights, caseEntity, key) && (theCase.isMember || mayAdminister(rights)) && (key === 'status' || !isClosed(theCase));

export const mayWriteIn = (rights, theCase) => !isClosed(theCase) && canWrite(rights, entryEntity, 'text');
