import { mdiClipboardTextOutline, mdiFormTextbox } from '@mdi/js';
import CaseFieldsEditor from './CaseFieldsEditor';
import ProcedureEditor from './ProcedureEditor';
import ProceduresList from './ProceduresList';

export default {
  Procedures: {
    component: ProceduresList,
    path: 'admin/procedures',
    tab: 'Admin',
    admin: { label: 'Procedures', hint: 'Forms for technical entries', icon: mdiClipboardTextOutline, right: 'admin.settings', order: 40 },
  },
  ProcedureEditor: { component: ProcedureEditor, path: 'admin/procedure/:procedureId?', tab: 'Admin', fullScreen: true },
  CaseFields: {
    component: CaseFieldsEditor,
    path: 'admin/case-fields',
    tab: 'Admin',
    fullScreen: true,
    admin: { label: 'Case fields', hint: "Your own fields in every case's details", icon: mdiFormTextbox, right: 'admin.settings', order: 42 },
  },
};
