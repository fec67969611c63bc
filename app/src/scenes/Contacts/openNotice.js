import { navigationRef } from '../../navigation/navigationRef';

const screenFor = {
  appointment: (appointmentId) => ['Appointment', { appointmentId }],
  case: (caseId) => ['Case', { caseId }],
  caseContacts: (caseId) => ['Case', { caseId, section: 'contacts' }],
  contactGrant: () => ['Approvals'],
};

/** Opens what a push or a stored notice is about. */
export const openNotice = ({ subject }) => navigationRef.navigate(...(screenFor[subject.type]?.(subject.id) ?? ['Handover']));
