import { SECRET } from '../support/routeTable.js';

const addEntry = ({ member, caseId }, state) => member.post('/entries', { caseId, type: 'daily', text: SECRET, state });
const forTheTeam = (request, ...fieldRights) => ({ rights: ['entry.*', ...fieldRights], outsider: 404, request });

export default {
  'GET /entries': forTheTeam(({ caseId }) => [`/entries?caseId=${caseId}`]),
  'GET /entries/:id': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'final')).id}`]),
  'GET /entries/:id/history': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'final')).id}/history`]),
  'GET /entries/team-drafts': forTheTeam(({ caseId }) => [`/entries/team-drafts?caseId=${caseId}`]),
  'GET /entries/authors': forTheTeam(({ groupId }) => [`/entries/authors?groupId=${groupId}`], 'entry.authorId'),
  'POST /entries/seen': forTheTeam(({ caseId }) => ['/entries/seen', { caseId }], 'entry.finalizedAt'),
  'POST /entries': forTheTeam(({ caseId }) => ['/entries', { caseId, type: 'daily', text: 'Home visit.' }], 'entry.text'),
  'PATCH /entries/:id': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'draft')).id}`, { version: 1, text: 'More.' }], 'entry.text'),
  'DELETE /entries/:id': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'draft')).id}`], 'entry.participants'),
};
