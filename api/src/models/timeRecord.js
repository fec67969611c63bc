import { timeRecordEntity } from '../../../common/entities/calendar.js';
import { defineModel } from '../db/defineModel.js';

export const TimeRecord = defineModel(timeRecordEntity, 'time_records');
