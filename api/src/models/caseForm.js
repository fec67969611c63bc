import { caseFormEntity } from '../../../common/entities/cases.js';
import { defineModel } from '../db/defineModel.js';

export const CaseForm = defineModel(caseFormEntity, 'case_forms');
