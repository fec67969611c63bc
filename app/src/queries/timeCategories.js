import { timeCategoryEntity } from '../../../common/entities/calendar.js';
import { recordsAt } from './records';

export const timeCategories = recordsAt('/time-categories', timeCategoryEntity, ['timeCategory.changed']);
