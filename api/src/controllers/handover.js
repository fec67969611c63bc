import * as z from 'zod';
import * as schemas from '../../../common/schemas.js';
import { requireGroup } from '../access/membership.js';
import { route } from '../middleware/route.js';
import { countUnread, markAllRead, markRead, readBook } from '../services/handover/reading.js';

const bookQuery = { groupId: schemas.id, team: schemas.flag };
const markAllBody = z.strictObject({ groupId: schemas.id, team: z.boolean(), upTo: schemas.instant, shownIds: schemas.ids }).partial();

const checked = async (viewer, book) => {
  if (book.groupId) await requireGroup(viewer, book.groupId);
  return book;
};

// No right of its own: each kind of item needs the right to its records.
export default [
  route.get('/handover', { right: null, query: schemas.listQuery(bookQuery) }, async ({ viewer, query }) =>
    readBook(viewer, await checked(viewer, query))
  ),

  route.get('/handover/unread', { right: null, query: z.object(bookQuery).partial() }, async ({ viewer, query }) => ({
    count: await countUnread(viewer, await checked(viewer, query)),
  })),

  route.put('/handover/read', { right: null, body: markAllBody }, async ({ viewer, body }) => markAllRead(viewer, await checked(viewer, body))),

  route.put('/handover/:itemId/read', { right: null }, ({ viewer, params }) => markRead(viewer, params.itemId)),
];
