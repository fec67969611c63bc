import * as z from 'zod';
import { unlockForm } from '../../../common/accountForms.js';
import { entryEntity } from '../../../common/entities/entries.js';
import { startSchema, visitPatchSchema } from '../../../common/together.js';
import { entries } from '../access/entry.js';
import { requireCase } from '../access/membership.js';
import { conflict, notFound } from '../errors.js';
import { route } from '../middleware/route.js';
import { clientCopyOf } from '../services/clientCopyPdf.js';
import { readEntriesByIds } from '../services/entryFeed.js';
import { readStoredFile } from '../services/fileStorage.js';
import { logOpened, writeLog } from '../services/log.js';
import { sendPdf } from '../services/pdf/index.js';
import { handOver, takeBack } from '../services/together/lock.js';
import { offerFor } from '../services/together/offer.js';
import { changeVisit, readVisit } from '../services/together/visit.js';

const endSchema = unlockForm.schema.extend({ stayLocked: z.boolean().optional() });
const forClient = { who: 'limited', right: entryEntity };

export default [
  route.get('/cases/:id/together', { right: entryEntity, level: 'write' }, async ({ viewer, params }) => {
    await requireCase(viewer, params.id);
    await logOpened(viewer, params.id);
    return offerFor(viewer, params.id);
  }),

  route.post('/together', { right: null, body: startSchema }, ({ viewer, body }) => handOver(viewer, body)),

  route.get('/together', forClient, ({ viewer }) => readVisit(viewer)),

  route.patch('/together', { ...forClient, body: visitPatchSchema, labels: entryEntity.fields, transaction: false }, ({ viewer, body }) =>
    changeVisit(viewer, body)
  ),

  route.post(
    '/together/end',
    { who: 'limited, even expired', right: null, body: endSchema, labels: unlockForm.fields, transaction: false },
    ({ viewer, body, request }) => takeBack(viewer, body, request.ip)
  ),

  route.get('/entries/:id/signature', { right: 'entry.signature' }, async ({ viewer, params, response }) => {
    const { caseId, signaturePath } = await entries.find(viewer, params.id);
    if (!signaturePath) throw notFound('Signature');
    await logOpened(viewer, caseId);
    response.type('png').send(await readStoredFile(signaturePath));
  }),

  route.get('/entries/:id/client-copy', { right: entryEntity }, async ({ viewer, params, response }) => {
    await entries.find(viewer, params.id);
    const [entry] = await readEntriesByIds(viewer, [params.id], { forClient: true });
    if (!entry?.writtenTogether) throw conflict('no_copy', 'There is a copy only of a final entry that was written together and is for the client.');
    await writeLog(viewer, 'exported', { caseId: entry.caseId, entity: 'entry', recordId: entry.id });
    await sendPdf(response, viewer, clientCopyOf(entry, viewer));
  }),
];
