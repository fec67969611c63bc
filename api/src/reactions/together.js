import { isAnswered } from '../../../common/clientVoice.js';
import { storeAgreements, tickOffActions } from '../services/actions.js';
import { discardStoredFile } from '../services/fileStorage.js';
import { writeLog } from '../services/log.js';
import { storeClientRatings } from '../services/ratings.js';
import { on } from '../services/signals.js';
import { answerUpkeep } from '../services/together/answers.js';

on('draft.changing', async ({ viewer, row, values }) => {
  if (!row.writtenTogether && !values.writtenTogether) return;
  Object.assign(values, answerUpkeep(row, values, viewer.limitedTo?.startedAt), { clientParticipated: true });
  if (row.signaturePath && 'signaturePath' in values && values.signaturePath !== row.signaturePath) await discardStoredFile(row.signaturePath);
});

on('draft.deleting', async ({ viewer, row }) => {
  if (row.signaturePath) await discardStoredFile(row.signaturePath);
  if (isAnswered(row) || row.earlierAnswers) {
    await writeLog(viewer, 'deleted a draft that the client had answered', { caseId: row.caseId, entity: 'entry', recordId: row.id });
  }
});

on('entry.finalised', async ({ viewer, row }) => {
  if (!row.writtenTogether) return;
  await storeClientRatings(viewer, row, row.clientRatings);
  await storeAgreements(viewer, row, row.agreements);
  await tickOffActions(
    viewer,
    row.caseId,
    row.doneActions?.map(({ id }) => id)
  );
});
