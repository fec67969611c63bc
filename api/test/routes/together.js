import { SECRET } from '../support/routeTable.js';
import { addDraft, handOver, SIGNATURE, writeTogether } from '../support/together.js';

const forTheTeam = (request, right = 'entry.*') => ({ rights: [right], outsider: 404, request });

const onTheLockedDevice = (rights, request) => ({
  who: 'limited',
  rights,
  outsider: 403,
  request: async (world) => {
    const { id } = await addDraft(world.member, world.caseId, { text: SECRET });
    world.caller = await handOver(world, world.member, { entryId: id });
    return request(world);
  },
});

const addSigned = (world) => writeTogether(world, world.member, world.caseId, { text: SECRET, clientResponse: 'agreed', signature: SIGNATURE });

export default {
  'GET /cases/:id/together': forTheTeam(({ caseId }) => [`/cases/${caseId}/together`]),
  'POST /together': forTheTeam(async ({ member, caseId }) => ['/together', { entryId: (await addDraft(member, caseId)).id }], 'entry.text'),
  'GET /together': onTheLockedDevice([], () => ['/together']),
  'PATCH /together': onTheLockedDevice([], () => ['/together', { version: 1, clientWords: 'It was all right.' }]),
  'POST /together/end': onTheLockedDevice([], ({ member }) => ['/together/end', { password: member.password }]),
  'GET /entries/:id/signature': forTheTeam(async (world) => [`/entries/${(await addSigned(world)).id}/signature`], 'entry.signature'),
  'GET /entries/:id/client-copy': forTheTeam(async (world) => [`/entries/${(await addSigned(world)).id}/client-copy`]),
};
