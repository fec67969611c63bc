import { organisationEntity } from '../../../common/entities/organisation.js';
import { sql } from '../db/sql.js';
import { Organisation } from '../models/organisation.js';
import { createStore } from './createStore.js';

export const organisations = createStore({
  entity: organisationEntity,
  model: Organisation,
  scope: () => sql`TRUE`,
  event: 'rights.changed',
  audience: () => ({ everyone: true }),
});
