import * as schemas from '../../../common/schemas.js';
import { resources } from '../access/resource.js';
import { timeCategories } from '../access/timeCategory.js';
import { route } from '../middleware/route.js';

// Records keep referring to these, so they are retired with `active: false` and never deleted.
const routesFor = (path, store) => [
  route.get(path, { right: null, query: schemas.listQuery({ active: schemas.flag }) }, ({ viewer, query }) =>
    store.page(viewer, query, { filters: { active: query.active }, order: ['name'] })
  ),

  route.get(`${path}/:id`, { right: null }, ({ viewer, params }) => store.get(viewer, params.id)),

  route.post(path, { right: 'admin.settings' }, ({ viewer, body }) => store.create(viewer, body)),

  route.patch(`${path}/:id`, { right: 'admin.settings' }, ({ viewer, params, body }) => store.patch(viewer, params.id, body)),
];

export default [...routesFor('/time-categories', timeCategories), ...routesFor('/resources', resources)];
