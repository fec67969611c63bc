export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const nameOf = (person) => person.name ?? 'Contact';

/** "Mother of Mila Brandt" */
export const relationOf = ({ role = 'Contact', clientName }) => (clientName ? `${role} of ${clientName}` : role);

/** The line under a name. `withCase` says whose contact it is, for lists that span cases. */
export const summaryOf = (person, withCase) => {
  if (person.kind === 'client') return person.caseStatus === 'closed' ? 'Client · closed case' : 'Client';
  if (withCase) return relationOf(person);
  const marks = [person.guardian && 'guardian', person.emergency && 'emergency contact', person.confidential && 'confidential'];
  return dotted(person.role, ...marks);
};
