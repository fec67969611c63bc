import * as z from 'zod';
import { assignmentForm, assignmentsForm, substitutionForm } from '../../../common/caseForms.js';
import * as schemas from '../../../common/schemas.js';
import { cases } from '../access/case.js';
import { route } from '../middleware/route.js';
import { countDrafts } from '../services/affectedDrafts.js';
import { assign, assignMany, handOver, unassign } from '../services/assignments.js';

const taking = ({ schema, fields }) => ({ right: 'admin.cases', body: schema, labels: fields });

const changeStaff = async (viewer, caseId, change) => {
  const row = await cases.find(viewer, caseId, { lock: true });
  await change();
  return cases.presentWritten(viewer, row);
};

const draftsQuery = z.object({ caseId: schemas.id, groupId: schemas.id, userId: schemas.id }).partial();

export default [
  route.put('/cases/:id/members/:userId', taking(assignmentForm), ({ viewer, params: { id, userId }, body }) =>
    changeStaff(viewer, id, () => assign(viewer, { ...body, caseId: id, userId }))
  ),

  route.delete('/cases/:id/members/:userId', { right: 'admin.cases' }, ({ viewer, params: { id, userId } }) =>
    changeStaff(viewer, id, () => unassign(viewer, { caseId: id, userId }))
  ),

  route.post('/assignments', taking(assignmentsForm), ({ viewer, body }) => assignMany(viewer, body.assignments)),

  route.post('/substitutions', taking(substitutionForm), ({ viewer, body }) => handOver(viewer, body)),

  route.get('/drafts/count', { right: null, query: draftsQuery }, ({ viewer, query }) => countDrafts(viewer, query)),
];
