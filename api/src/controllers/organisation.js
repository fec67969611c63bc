import { organisations } from '../access/organisation.js';
import { route } from '../middleware/route.js';
import { changeOrganisation } from '../services/organisation.js';

export default [
  route.get('/organisation', { right: null }, ({ viewer }) => viewer.organisation),

  route.patch('/organisation', { right: 'admin.settings' }, ({ viewer, body }) =>
    organisations.patch(viewer, viewer.organisation.id, body, (row, values) => changeOrganisation(viewer, row, values))
  ),
];
