import { proofEntity, timeRecordEntity } from '../../../common/entities/calendar.js';
import { redact } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { Proof } from '../models/proof.js';
import { createStore } from './createStore.js';
import { onMyCases, userName } from './membership.js';

export const proofs = createStore({
  entity: proofEntity,
  model: Proof,
  scope: (viewer) => onMyCases(viewer, sql`proofs."caseId"`),
  columns: () => sql`${userName(sql`proofs."confirmedBy"`)} AS "confirmedByName"`,
  shape: (viewer, row) => ({ ...row, records: row.records.map((record) => redact(viewer.rights, timeRecordEntity, record)) }),
  event: 'proof.changed',
});
