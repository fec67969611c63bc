import { countOf } from '../../../../common/text.js';

/** "12 contacts and 3 new cases" */
export const describeImport = (contactCount, caseCount) =>
  `${countOf(contactCount, 'contact')}${caseCount ? ` and ${countOf(caseCount, 'new case')}` : ''}`;
