import { entitiesWithRights } from '../../../../common/entities/index.js';

const administered = { caseForm: 'the case fields', organisation: "the organisation's settings", case: 'the case' };

const withArticle = (noun) => `${/^[aeio]/.test(noun) ? 'an' : 'a'} ${noun}`;

const objectOf = ({ entity, recordName, caseId }) => {
  if (recordName) return entity === 'user' ? `the account of ${recordName}` : `the ${entity} ${recordName}`;
  if (!entity) return caseId ? 'the case' : '';
  const label = entitiesWithRights[entity]?.label ?? entity.replace(/[A-Z]/g, ' $&');
  return administered[entity] ?? withArticle(label.toLowerCase());
};

const ownSentences = {
  assigned: ({ userName, recordName }) => `${userName} assigned ${recordName}`,
  unassigned: ({ userName, recordName }) => (userName ? `${userName} took ${recordName} off the case` : `The assignment of ${recordName} ran out`),
  'exported for the client': ({ userName }) => `${userName} exported the client's copy`,
  imported: ({ userName }) => `${userName} imported contacts`,
  'import undone': ({ userName }) => `${userName} undid an import of contacts`,
  'changed password': ({ userName }) => `${userName} changed their password`,
  'reset password': ({ recordName }) => `The server's operator reset the password of ${recordName}`,
};

/** A line of the log as a sentence. An action of several words says all by itself. */
export const describeLine = (line) =>
  ownSentences[line.action]?.(line) ??
  [line.userName ?? 'The server', line.action, !line.action.includes(' ') && objectOf(line)].filter(Boolean).join(' ');
