import { exportBody, exportQuery } from '../../../common/caseExport.js';
import { caseEntity } from '../../../common/entities/cases.js';
import { route } from '../middleware/route.js';
import { caseDocument } from '../services/caseExport/document.js';
import { previewClientCopy } from '../services/caseExport/preview.js';
import { logOpened, writeLog } from '../services/log.js';
import { sendPdf } from '../services/pdf/index.js';

const sendExport = async ({ viewer, params, response }, choice) => {
  const document = await caseDocument(viewer, params.id, choice);
  await writeLog(viewer, choice.audience === 'client' ? 'exported for the client' : 'exported', { caseId: params.id });
  await sendPdf(response, viewer, document);
};

export default [
  route.get('/cases/:id/export', { right: caseEntity, query: exportQuery }, (call) => sendExport(call, call.query)),

  // The same, with lists that would not fit into an address.
  route.post('/cases/:id/export', { right: caseEntity, level: 'read', body: exportBody, transaction: false }, (call) => sendExport(call, call.body)),

  route.get('/cases/:id/export/left-out', { right: caseEntity, query: exportQuery }, async ({ viewer, params, query }) => {
    const leftOut = await previewClientCopy(viewer, params.id, query);
    await logOpened(viewer, params.id);
    return leftOut;
  }),
];
