import { procedureEntity } from '../../../common/entities/cases.js';
import { sql } from '../db/sql.js';
import { Procedure } from '../models/procedure.js';
import { createStore } from './createStore.js';

export const procedures = createStore({
  entity: procedureEntity,
  model: Procedure,
  scope: () => sql`TRUE`,
  event: 'procedure.changed',
  audience: () => ({ everyone: true }),
});
