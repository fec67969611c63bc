import { randomUUID } from 'node:crypto';

const forAdministration = (request) => ({ rights: ['admin.cases'], outsider: 403, request });
const forSettings = (request) => ({ rights: ['admin.settings'], outsider: 403, request });
const forAllStaff = (request) => ({ rights: [], outsider: 200, request });

const procedure = { name: 'Intake', fields: [{ id: randomUUID(), kind: 'text', label: 'Referred by' }] };
const procedurePath = async ({ admin }) => `/procedures/${(await admin.post('/procedures', procedure)).id}`;

export default {
  'GET /cases': { rights: ['case.*'], outsider: 200, request: () => ['/cases?q=mila'] },
  'GET /admin/cases': forAdministration(() => ['/admin/cases']),
  'GET /cases/:id': { rights: ['case.*'], outsider: 404, request: ({ caseId }) => [`/cases/${caseId}`] },
  'GET /cases/:id/history': { rights: ['case.*'], outsider: 404, request: ({ caseId }) => [`/cases/${caseId}/history`] },
  'POST /cases': { rights: ['admin.cases', 'case.clientName'], outsider: 403, request: () => ['/cases', { clientName: 'Jonas Weiß' }] },
  'PATCH /cases/:id': {
    rights: ['case.*', 'case.birthDate'],
    outsider: 404,
    request: async ({ caseId, member }) => [`/cases/${caseId}`, { version: (await member.get(`/cases/${caseId}`)).version, birthDate: '2011-03-01' }],
  },
  'PUT /cases/:id/members/:userId': forAdministration(({ caseId, admin }) => [`/cases/${caseId}/members/${admin.id}`, { until: '2199-01-01' }]),
  'DELETE /cases/:id/members/:userId': forAdministration(({ caseId, member }) => [`/cases/${caseId}/members/${member.id}`]),
  'POST /assignments': {
    ...forAdministration(({ caseId, admin }) => ['/assignments', { assignments: [{ caseId, userId: admin.id }] }]),
    rights: ['admin.cases', 'case.memberUserIds'],
  },
  'POST /substitutions': {
    ...forAdministration(async ({ addWorker, addCase, member }) => {
      const absent = await addWorker();
      await addCase([absent]);
      return ['/substitutions', { fromUserId: absent.id, toUserId: member.id, approveContactEditing: true }];
    }),
    rights: ['admin.cases', 'admin.approvals', 'case.memberUserIds'],
  },
  'GET /drafts/count': { rights: [], outsider: 404, request: ({ caseId }) => [`/drafts/count?caseId=${caseId}`] },
  'GET /cases/:id/log': { rights: ['case.*'], outsider: 404, request: ({ caseId }) => [`/cases/${caseId}/log`] },
  'GET /admin/log': { rights: ['admin.log'], outsider: 403, request: () => ['/admin/log'] },

  'GET /procedures': forAllStaff(() => ['/procedures']),
  'GET /procedures/:id': forAllStaff(async (world) => [await procedurePath(world)]),
  'POST /procedures': forSettings(() => ['/procedures', procedure]),
  'PATCH /procedures/:id': forSettings(async (world) => [await procedurePath(world), { version: 1, active: false }]),
  'DELETE /procedures/:id': forSettings(async (world) => [await procedurePath(world)]),
  'GET /case-fields': forAllStaff(() => ['/case-fields']),
  'PATCH /case-fields': forSettings(() => ['/case-fields', { version: 1, fields: [] }]),

  'GET /groups/:id/missing-assignments': {
    ...forAdministration(({ groupId }) => [`/groups/${groupId}/missing-assignments`]),
    rights: ['admin.cases', 'case.memberUserIds', 'case.groupIds'],
  },
  'GET /groups': { rights: [], outsider: 200, request: () => ['/groups'] },
  'GET /groups/:id': { rights: [], outsider: 404, request: ({ groupId }) => [`/groups/${groupId}`] },
  'POST /groups': forAdministration(() => ['/groups', { name: 'Group South' }]),
  'PATCH /groups/:id': forAdministration(({ groupId }) => [`/groups/${groupId}`, { version: 1, name: 'Group East' }]),
  'DELETE /groups/:id': forAdministration(({ groupId }) => [`/groups/${groupId}`]),
};
