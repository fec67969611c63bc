import { SECRET } from '../support/routeTable.js';

const addEntry = ({ member, caseId }) => member.post('/entries', { caseId, type: 'handover', text: SECRET, state: 'final' });

export default {
  'GET /handover': {
    rights: [],
    outsider: 200,
    request: async (world) => {
      await addEntry(world);
      return ['/handover'];
    },
  },
  'GET /handover/unread': { rights: [], outsider: 404, request: ({ groupId }) => [`/handover/unread?groupId=${groupId}`] },
  'PUT /handover/read': { rights: [], outsider: 404, request: ({ groupId }) => ['/handover/read', { groupId }] },
  'PUT /handover/:itemId/read': { rights: [], outsider: 404, request: async (world) => [`/handover/${(await addEntry(world)).id}/read`] },
  'GET /reports/hours': {
    rights: ['admin.reports', 'timeRecord.minutes'],
    outsider: 403,
    request: () => ['/reports/hours?from=2026-01-01&to=2026-12-31'],
  },
};
