import { goalEntity } from '../../../common/entities/goals.js';
import { defineModel } from '../db/defineModel.js';

export const Goal = defineModel(goalEntity, 'goals');
