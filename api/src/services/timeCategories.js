import { sql } from '../db/sql.js';
import { requireExisting } from './references.js';

/** A record keeps a retired category, but cannot be given one. */
export const requireCategoryInUse = async ({ categoryId }, before) => {
  if (!categoryId || categoryId === before?.categoryId) return;
  await requireExisting('time_categories', [categoryId], 'categoryId', 'This category is retired or does not exist.', sql`active`);
};
