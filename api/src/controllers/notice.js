import * as z from 'zod';
import * as schemas from '../../../common/schemas.js';
import { notices } from '../access/notice.js';
import { sql } from '../db/sql.js';
import { route } from '../middleware/route.js';

// Kept with the sign-in, so that a device that is signed out, locked or handed on is registered no more.
const setPushToken = (viewer, token) => sql`UPDATE sign_ins SET "pushToken" = ${token} WHERE id = ${viewer.signInId}`.run();

const token = schemas.filled(schemas.text()).optional();
const registration = z
  .strictObject({ pushToken: token, token })
  .refine((body) => body.pushToken ?? body.token, { path: ['pushToken'], error: 'is required' });

export default [
  route.get('/notices', { right: null, query: schemas.listQuery() }, ({ viewer, query }) => notices.page(viewer, query, { descending: true })),

  route.get('/notices/:id', { right: null }, ({ viewer, params }) => notices.get(viewer, params.id)),

  route.put('/me/push-token', { right: null, body: registration }, ({ viewer, body }) => setPushToken(viewer, body.pushToken ?? body.token)),

  route.delete('/me/push-token', { right: null }, ({ viewer }) => setPushToken(viewer, null)),
];
