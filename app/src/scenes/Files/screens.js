import CaseExport from './CaseExport';
import FileDetail from './FileDetail';

export default {
  File: { component: FileDetail, path: 'files/:fileId', tab: 'Cases' },
  CaseExport: { component: CaseExport, path: 'export/:caseId', tab: 'Cases', fullScreen: true },
};
