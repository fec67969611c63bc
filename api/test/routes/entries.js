import { SECRET } from '../support/routeTable.js';

const addEntry = ({ member, caseId }, state) => member.post('/entries', { caseId, type: 'daily', text: SECRET, state });
const forTheTeam = (request, ...fieldRights) => ({ rights: ['entry.*', ...fieldRights], outsider: 404, request });

export default {
  'GET /entries': forTheTeam(({ caseId }) => [`/entries?caseId=${caseId}`]),
  'GET /entries/:id': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'final')).id}`]),
  'POST /entries': forTheTeam(({ caseId }) => ['/entries', { caseId, type: 'daily', text: 'Home visit.' }], 'entry.text'),
  'PATCH /entries/:id': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'draft')).id}`, { version: 1, text: 'More.' }], 'entry.text'),
  'DELETE /entries/:id': forTheTeam(async (world) => [`/entries/${(await addEntry(world, 'draft')).id}`], 'entry.participants'),
};
