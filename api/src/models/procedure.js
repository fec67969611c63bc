import { procedureEntity } from '../../../common/entities/cases.js';
import { defineModel } from '../db/defineModel.js';

export const Procedure = defineModel(procedureEntity, 'procedures');
