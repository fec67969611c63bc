import { proofEntity } from '../../../common/entities/calendar.js';
import * as schemas from '../../../common/schemas.js';
import { cases } from '../access/case.js';
import { requireCase } from '../access/membership.js';
import { proofs } from '../access/proof.js';
import { route } from '../middleware/route.js';
import { logOpened, writeLog } from '../services/log.js';
import { sendPdf } from '../services/pdf/index.js';
import { proofDocument } from '../services/proofPdf.js';
import { confirmProof, signProof } from '../services/proofs.js';

export default [
  route.get('/proofs', { right: proofEntity, query: schemas.listQuery({ caseId: schemas.id }) }, async ({ viewer, query }) => {
    if (query.caseId) await requireCase(viewer, query.caseId);
    const page = await proofs.page(viewer, query, { filters: { caseId: query.caseId }, order: ['signedAt'], descending: true });
    for (const { caseId } of page.data) await logOpened(viewer, caseId);
    return page.map((proof) => ({ ...proof, records: undefined, signature: undefined }));
  }),

  route.get('/proofs/:id', { right: proofEntity }, async ({ viewer, params }) => {
    const proof = await proofs.get(viewer, params.id);
    await logOpened(viewer, proof.caseId);
    return proof;
  }),

  route.get('/proofs/:id/pdf', { right: proofEntity }, async ({ viewer, params, response }) => {
    const proof = await proofs.get(viewer, params.id);
    await writeLog(viewer, 'exported', { caseId: proof.caseId, entity: 'proof', recordId: proof.id });
    await sendPdf(response, viewer, proofDocument(viewer, proof, await cases.get(viewer, proof.caseId)));
  }),

  route.post('/proofs', { right: proofEntity, transaction: false }, ({ viewer, body }) => signProof(viewer, body)),

  route.post('/proofs/:id/confirm', { right: proofEntity }, async ({ viewer, params }) =>
    proofs.presentWritten(viewer, await confirmProof(viewer, await proofs.find(viewer, params.id, { lock: true })))
  ),
];
