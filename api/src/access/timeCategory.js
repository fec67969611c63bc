import { timeCategoryEntity } from '../../../common/entities/calendar.js';
import { sql } from '../db/sql.js';
import { TimeCategory } from '../models/timeCategory.js';
import { createStore } from './createStore.js';

export const timeCategories = createStore({
  entity: timeCategoryEntity,
  model: TimeCategory,
  scope: () => sql`TRUE`,
  event: 'timeCategory.changed',
  audience: () => ({ everyone: true }),
});

export const categoryName = (column) => sql`(SELECT name FROM time_categories WHERE time_categories.id = ${column})`;
