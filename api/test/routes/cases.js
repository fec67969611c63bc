const forAdministration = (request) => ({ rights: ['admin.cases'], outsider: 403, request });

export default {
  'GET /cases': { rights: ['case.*'], outsider: 200, request: () => ['/cases?q=mila'] },
  'GET /admin/cases': forAdministration(() => ['/admin/cases']),
  'GET /cases/:id': { rights: ['case.*'], outsider: 404, request: ({ caseId }) => [`/cases/${caseId}`] },
  'GET /cases/:id/history': { rights: ['case.*'], outsider: 404, request: ({ caseId }) => [`/cases/${caseId}/history`] },
  'POST /cases': { rights: ['admin.cases', 'case.clientName'], outsider: 403, request: () => ['/cases', { clientName: 'Jonas Weiß' }] },
  'PATCH /cases/:id': {
    rights: ['case.*', 'case.birthDate'],
    outsider: 404,
    request: ({ caseId }) => [`/cases/${caseId}`, { version: 1, birthDate: '2011-03-01' }],
  },
  'PUT /cases/:id/members/:userId': forAdministration(({ caseId, admin }) => [`/cases/${caseId}/members/${admin.id}`, { until: '2199-01-01' }]),
  'DELETE /cases/:id/members/:userId': forAdministration(({ caseId, member }) => [`/cases/${caseId}/members/${member.id}`]),

  'GET /groups': { rights: [], outsider: 200, request: () => ['/groups'] },
  'GET /groups/:id': { rights: [], outsider: 404, request: ({ groupId }) => [`/groups/${groupId}`] },
  'POST /groups': forAdministration(() => ['/groups', { name: 'Group South' }]),
  'PATCH /groups/:id': forAdministration(({ groupId }) => [`/groups/${groupId}`, { version: 1, name: 'Group East' }]),
  'DELETE /groups/:id': forAdministration(({ groupId }) => [`/groups/${groupId}`]),
};
