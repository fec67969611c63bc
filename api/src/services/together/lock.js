import { entryEntity } from '../../../../common/entities/entries.js';
import { countOf } from '../../../../common/text.js';
import { UNLOCK_TRIES } from '../../../../common/together.js';
import { requireReadable, requireWritable } from '../../access/checks.js';
import { entries } from '../../access/entry.js';
import { sql } from '../../db/sql.js';
import { inTransaction } from '../../db/transaction.js';
import { badInput, conflict, notSignedIn, Refusal } from '../../errors.js';
import { writeLog } from '../log.js';
import { userWithPassword } from '../passwords.js';
import { endSignIn, renewSignIn, startSignIn } from '../signIns.js';
import { offerFor } from './offer.js';

const chosenFrom = (offered, ids, problem) => {
  const chosen = offered.filter(({ id }) => ids.includes(id));
  if (chosen.length < ids.length) throw badInput(problem);
  return chosen;
};

// Goals and actions are copied, so that the client sees what the worker saw in the preview, whatever a colleague edits meanwhile.
const visitFor = async (viewer, { entryId, goalIds, actionIds, displayName }) => {
  requireReadable(viewer, entryEntity, 'text');
  requireWritable(viewer, entryEntity, { clientParticipated: true });
  const draft = await entries.find(viewer, entryId);
  if (draft.state !== 'draft') throw conflict('entry_final', 'This entry is final. Start a new one to write together.');
  if (!draft.caseId || draft.amendsId) throw badInput({ entryId: "Only a new entry in a client's own file can be written together." });

  const { goals, actions, ...offer } = await offerFor(viewer, draft.caseId);
  return {
    entryId,
    caseId: draft.caseId,
    startedAt: Date.now(),
    displayName: displayName ?? entries.present(viewer, draft).displayName ?? offer.displayName,
    goals: goalIds ? chosenFrom(goals, goalIds, { goalIds: 'One of the chosen goals is not an active goal of this case.' }) : goals,
    actions: actionIds
      ? chosenFrom(actions, actionIds, { actionIds: 'One of the chosen agreements is not open in this case.' })
      : actions.filter(({ agreedTogether }) => agreedTogether),
  };
};

const logLock = (viewer, action, { caseId, entryId }) => writeLog(viewer, action, { caseId, entity: entryId && 'entry', recordId: entryId });

/** Swaps the worker's sign-in for one that opens a single draft or, without `entryId`, nothing. */
export const handOver = async (viewer, choice) => {
  const limitedTo = choice.entryId ? await visitFor(viewer, choice) : {};
  await endSignIn(viewer.signInId);
  await logLock(viewer, 'handed the device over', limitedTo);
  return startSignIn(viewer.id, limitedTo);
};

const countTry = async (viewer, step) =>
  (await sql`UPDATE sign_ins SET "wrongTries" = "wrongTries" + ${step} WHERE id = ${viewer.signInId} RETURNING "wrongTries"`.first())?.wrongTries;

const signOutDevice = async (viewer) => {
  await inTransaction(async () => {
    await endSignIn(viewer.signInId);
    await logLock(viewer, 'was signed out after wrong passwords', viewer.limitedTo);
  });
  return notSignedIn('The password was wrong five times, so this device is signed out. Everything that was saved is kept.', 'signed_out');
};

/** Swaps a limited sign-in for the worker's own, or with `stayLocked` renews it however old it is. Call it outside a transaction, so that a wrong try stays counted. */
export const takeBack = async (viewer, { password, stayLocked }, address) => {
  // Counted before it is checked, so that tries sent at once cannot slip past the limit.
  const tries = await countTry(viewer, 1);
  if (!tries || tries > UNLOCK_TRIES) throw notSignedIn();

  const user = await userWithPassword({ email: viewer.email, password, address }).catch(async (error) => {
    await countTry(viewer, -1);
    throw error;
  });
  if (!user) {
    if (tries === UNLOCK_TRIES) throw await signOutDevice(viewer);
    const message = `The password is wrong. ${countOf(UNLOCK_TRIES - tries, 'try', 'tries')} left.`;
    throw new Refusal(401, 'wrong_password', message, { fields: { password: message } });
  }

  return inTransaction(async () => {
    // A change of password while this one was being checked has ended the sign-in.
    if (!(await sql`SELECT 1 FROM sign_ins WHERE id = ${viewer.signInId} FOR UPDATE`.first())) throw notSignedIn();
    if (stayLocked) {
      await countTry(viewer, -tries);
      return renewSignIn(viewer);
    }
    await endSignIn(viewer.signInId);
    await logLock(viewer, 'took the device back', viewer.limitedTo);
    return startSignIn(viewer.id);
  });
};
