import { SECRET } from '../support/routeTable.js';
import { uploadForm } from '../support/upload.js';

const addFile = async ({ member, caseId }) => (await member.post('/files', uploadForm({ caseId }, { name: `${SECRET}.pdf`, content: SECRET }))).id;
const forTheTeam = (rights, request) => ({ rights, outsider: 404, request });

export default {
  'GET /files': forTheTeam(['file.*'], ({ caseId }) => [`/files?caseId=${caseId}`]),
  'GET /files/:id': forTheTeam(['file.*'], async (world) => [`/files/${await addFile(world)}`]),
  'GET /files/:id/content': forTheTeam(['file.storagePath'], async (world) => [`/files/${await addFile(world)}/content`]),
  'POST /files': forTheTeam(['file.name', 'file.storagePath'], ({ groupId }) => ['/files', uploadForm({ groupId })]),
  'DELETE /files/:id': forTheTeam(['file.*', 'file.size'], async (world) => [`/files/${await addFile(world)}`]),

  'GET /cases/:id/export': forTheTeam(['case.*'], ({ caseId }) => [`/cases/${caseId}/export`]),
  'POST /cases/:id/export': forTheTeam(['case.*'], ({ caseId }) => [`/cases/${caseId}/export`, { audience: 'client' }]),
  'GET /cases/:id/export/left-out': forTheTeam(['case.*'], ({ caseId }) => [`/cases/${caseId}/export/left-out`]),
};
