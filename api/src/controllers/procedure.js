import * as schemas from '../../../common/schemas.js';
import { procedures } from '../access/procedure.js';
import { route } from '../middleware/route.js';
import { changeCaseForm, readCaseForm } from '../services/caseFields.js';

export default [
  route.get('/procedures', { right: null, query: schemas.listQuery({ active: schemas.flag }) }, ({ viewer, query }) =>
    procedures.page(viewer, query, { filters: { active: query.active }, order: ['name'] })
  ),

  route.get('/procedures/:id', { right: null }, ({ viewer, params }) => procedures.get(viewer, params.id)),

  route.post('/procedures', { right: 'admin.settings' }, ({ viewer, body }) => procedures.create(viewer, body)),

  route.patch('/procedures/:id', { right: 'admin.settings' }, ({ viewer, params, body }) => procedures.patch(viewer, params.id, body)),

  route.delete('/procedures/:id', { right: 'admin.settings' }, ({ viewer, params }) => procedures.destroy(viewer, params)),

  route.get('/case-fields', { right: null }, readCaseForm),

  route.patch('/case-fields', { right: 'admin.settings' }, ({ viewer, body }) => changeCaseForm(viewer, body)),
];
