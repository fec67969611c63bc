import { caseFormEntity } from '../../../common/entities/cases.js';
import { sql } from '../db/sql.js';
import { CaseForm } from '../models/caseForm.js';
import { createStore } from './createStore.js';

export const caseForms = createStore({
  entity: caseFormEntity,
  model: CaseForm,
  scope: () => sql`TRUE`,
  event: 'caseForm.changed',
  audience: () => ({ everyone: true }),
});
