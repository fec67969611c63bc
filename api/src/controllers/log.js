import { caseEntity } from '../../../common/entities/cases.js';
import { can } from '../../../common/rights.js';
import * as schemas from '../../../common/schemas.js';
import { requireCase } from '../access/membership.js';
import { route } from '../middleware/route.js';
import { readLog } from '../services/logReader.js';

const filters = { userId: schemas.id, action: schemas.name, from: schemas.date, to: schemas.date };

export default [
  route.get('/cases/:id/log', { right: caseEntity, query: schemas.listQuery(filters) }, async ({ viewer, params, query }) => {
    if (!can(viewer.rights, 'admin.log')) await requireCase(viewer, params.id);
    return readLog(viewer, { ...query, caseId: params.id });
  }),

  route.get('/admin/log', { right: 'admin.log', query: schemas.listQuery({ ...filters, caseId: schemas.id }) }, ({ viewer, query }) =>
    readLog(viewer, query)
  ),
];
