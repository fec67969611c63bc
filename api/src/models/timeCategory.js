import { timeCategoryEntity } from '../../../common/entities/calendar.js';
import { defineModel } from '../db/defineModel.js';

export const TimeCategory = defineModel(timeCategoryEntity, 'time_categories');
