import { importForm, vCard } from '../support/contacts.js';
import { SECRET } from '../support/routeTable.js';

const addContact = ({ member, caseId }) => member.post('/contacts', { caseId, name: `Sabine ${SECRET}`, role: 'Mother' });
const ask = ({ member, caseId }) => member.post('/contact-grants', { caseId, reason: SECRET });
const cardFor = ({ caseId }) => importForm(vCard('VERSION:3.0', `FN:Sabine ${SECRET}`), { caseId });

const forTheTeam = (request, ...fieldRights) => ({ rights: ['contact.*', ...fieldRights], outsider: 404, request });
const onContact = (rest, body, ...fieldRights) =>
  forTheTeam(async (world) => [`/contacts/${(await addContact(world)).id}${rest}`, body], ...fieldRights);
const forApprovers = (request) => ({ rights: ['admin.approvals'], outsider: 403, request });
const decision = (name) => forApprovers(async (world) => [`/contact-grants/${(await ask(world)).id}/${name}`]);
const forAnyone = (address, body) => ({ rights: [], outsider: 200, request: () => [address, body] });

export default {
  'GET /people': { rights: [['contact.*', 'case.*']], outsider: 200, request: (world) => addContact(world).then(() => [`/people?q=${SECRET}`]) },
  'GET /contacts': { rights: ['contact.*'], outsider: 200, request: (world) => addContact(world).then(() => ['/contacts']) },
  'GET /contacts/duplicates': forTheTeam(({ caseId }) => [`/contacts/duplicates?caseId=${caseId}&name=Sabine`]),
  'GET /contacts/:id': onContact(''),
  'GET /contacts/:id/history': onContact('/history'),
  'POST /contacts': forTheTeam(({ caseId }) => ['/contacts', { caseId, name: 'Sabine Brandt', role: 'Mother' }], 'contact.role'),
  'PATCH /contacts/:id': onContact('', { version: 1, phone: '030 23125101' }, 'contact.phone'),
  'DELETE /contacts/:id': onContact('', undefined, 'contact.notes'),
  'POST /contacts/:id/restore': onContact('/restore', undefined, 'contact.notes'),

  'GET /contact-grants': { rights: [], outsider: 200, request: (world) => ask(world).then(() => ['/contact-grants']) },
  'GET /contact-grants/count': forApprovers(() => ['/contact-grants/count']),
  'POST /contact-grants': {
    rights: [['contact.*', 'case.phone', 'admin.approvals']],
    outsider: 404,
    request: ({ caseId }) => ['/contact-grants', { caseId }],
  },
  'POST /contact-grants/decide': forApprovers(async (world) => ['/contact-grants/decide', { ids: [(await ask(world)).id], decision: 'approve' }]),
  'POST /contact-grants/:id/approve': decision('approve'),
  'POST /contact-grants/:id/decline': decision('decline'),
  'POST /contact-grants/:id/revoke': decision('revoke'),

  'GET /imports/contacts': { rights: ['contact.*'], outsider: 200, request: ({ caseId }) => [`/imports/contacts?caseId=${caseId}`] },
  'POST /imports/contacts': forTheTeam((world) => ['/imports/contacts', cardFor(world)], 'contact.name'),
  'DELETE /imports/contacts/:id': forTheTeam(async (world) => [
    `/imports/contacts/${(await world.member.post('/imports/contacts', cardFor(world))).id}`,
  ]),

  'GET /notices': forAnyone('/notices'),
  'GET /notices/:id': {
    rights: [],
    outsider: 404,
    request: async ({ admin, member, caseId }) => {
      await admin.post('/contact-grants', { caseId, userId: member.id });
      return [`/notices/${(await member.get('/notices'))[0].id}`];
    },
  },
  'PUT /me/push-token': forAnyone('/me/push-token', { token: 'this device' }),
  'DELETE /me/push-token': forAnyone('/me/push-token'),
};
