import { resourceEntity } from '../../../common/entities/calendar.js';
import { sql } from '../db/sql.js';
import { Resource } from '../models/resource.js';
import { createStore } from './createStore.js';

export const resources = createStore({
  entity: resourceEntity,
  model: Resource,
  scope: () => sql`TRUE`,
  event: 'resource.changed',
  audience: () => ({ everyone: true }),
});
