import Case from './Case';
import CaseDetails from './CaseDetails';
import CaseForm from './CaseForm';
import CaseHistory from './CaseHistory';
import CasesList from './CasesList';
import CatchUp from './CatchUp';

export default {
  Cases: { component: CasesList, path: 'cases' },
  Case: { component: Case, path: 'cases/:caseId/:section?', tab: 'Cases' },
  CatchUp: { component: CatchUp, path: 'cases/:caseId/catch-up', tab: 'Cases' },
  CaseDetails: { component: CaseDetails, path: 'cases/:caseId/details', tab: 'Cases' },
  CaseHistory: { component: CaseHistory, path: 'cases/:caseId/history', tab: 'Cases' },
  CaseForm: { component: CaseForm, path: 'case/:caseId?', tab: 'Cases', fullScreen: true },
};
