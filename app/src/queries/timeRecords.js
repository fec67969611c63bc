import { timeRecordEntity } from '../../../common/entities/calendar.js';
import { api } from '../services/api';
import { recordsAt } from './records';

export const timeRecords = recordsAt('/time-records', timeRecordEntity, ['timeRecord.changed', 'timeCategory.changed', 'case.changed']);

export const submitTime = (records) => timeRecords.written(api.post('/time-records/submit', { ids: records.map(({ id }) => id) }));
