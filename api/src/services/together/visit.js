import { isFilled } from '../../../../common/clientVoice.js';
import { entryEntity } from '../../../../common/entities/entries.js';
import { pick } from '../../../../common/pick.js';
import { can, canWrite } from '../../../../common/rights.js';
import { firstNameOf, visitKeys, wordingOf } from '../../../../common/together.js';
import { entries } from '../../access/entry.js';
import { sql } from '../../db/sql.js';
import { inTransaction } from '../../db/transaction.js';
import { badInput, conflict, forbidden, notFound } from '../../errors.js';
import { changeDraft } from '../entries.js';
import { withStoredSignature } from '../signatures.js';
import { actionsForClient, goalsForClient } from './offer.js';

const POINTS_OF_OWN_LINE = 11;

// The client writes with the worker's rights, and these parts become ratings and actions.
const furtherRights = {
  clientRatings: ['rating.value', 'rating.note'],
  agreements: ['action.text', 'action.dueDate', 'action.responsible'],
  doneActionIds: ['action.done'],
};

const mayWrite = ({ rights }, key) =>
  canWrite(rights, entryEntity, key === 'doneActionIds' ? 'doneActions' : key) &&
  (furtherRights[key] ?? []).every((right) => can(rights, right, 'write'));

const findDraft = async (viewer, options) => {
  if (!viewer.limitedTo.entryId) throw forbidden('This device is locked. Please hand it back.', 'limited_token');
  const draft = await entries.find(viewer, viewer.limitedTo.entryId, options);
  if (draft.state !== 'draft') throw notFound('Draft');
  return draft;
};

const entryForClient = (viewer, draft) => {
  const entry = entries.present(viewer, draft);
  return {
    ...pick(entry, ['id', 'version', ...visitKeys, 'doneActions', 'answeredAt']),
    doneActionIds: entry.doneActions?.map(({ id }) => id),
    hasEarlierAnswers: Boolean(entry.earlierAnswers?.length),
    displayName: viewer.limitedTo.displayName,
    workerName: firstNameOf(viewer.name),
  };
};

// Values and dates only: a note on a client's rating may have been written by staff.
const ownLineOf = async (viewer, goalId) =>
  can(viewer.rights, 'rating.value') && can(viewer.rights, 'rating.at')
    ? (
        await sql`
          SELECT at, value FROM ratings WHERE "goalId" = ${goalId} AND perspective = 'client' AND "withdrawnAt" IS NULL
          ORDER BY at DESC, "createdAt" DESC LIMIT ${POINTS_OF_OWN_LINE}`.all()
      ).reverse()
    : [];

const visitOf = async (viewer, draft) => {
  const goals = [];
  for (const goal of goalsForClient(viewer, viewer.limitedTo.goals)) goals.push({ ...goal, ratings: await ownLineOf(viewer, goal.id) });
  return {
    entry: entryForClient(viewer, draft),
    goals,
    actions: actionsForClient(viewer, viewer.limitedTo.actions),
    writable: visitKeys.filter((key) => mayWrite(viewer, key)),
  };
};

/** All that a limited token can read. */
export const readVisit = async (viewer) => visitOf(viewer, await findDraft(viewer));

/** What was sent, in the form in which it is stored. What an earlier visit put into the draft may stay, even if not chosen now. */
const storedForm = ({ goals, actions }, draft, { doneActionIds, ...sent }) => {
  const notChosen = (key, what) => badInput({ [key]: `This ${what} was not chosen for writing together.` });

  const withWording = ({ goalId, value, note }) => {
    const goal = goals.find(({ id }) => id === goalId);
    const earlier = draft.clientRatings?.find((rating) => rating.goalId === goalId);
    if (!goal && !earlier) throw notChosen('clientRatings', 'goal');
    return { goalId, value, note: isFilled(note) ? note : '', wording: goal && earlier?.value !== value ? wordingOf(goal) : earlier.wording };
  };
  const checkedAgreement = ({ goalId = null, responsibleName, ...agreement }) => {
    const isKnown = !goalId || goals.some(({ id }) => id === goalId) || draft.agreements?.some((earlier) => earlier.goalId === goalId);
    if (!isKnown) throw notChosen('agreements', 'goal');
    return { dueDate: null, responsible: null, ...agreement, goalId, responsibleName: agreement.responsible === 'other' ? responsibleName : null };
  };
  const doneAction = (actionId) => {
    const action = [...(draft.doneActions ?? []), ...actions].find(({ id }) => id === actionId);
    if (!action) throw notChosen('doneActionIds', 'agreement');
    return pick(action, ['id', 'text']);
  };

  const values = {
    ...sent,
    clientRatings: sent.clientRatings?.map(withWording),
    agreements: sent.agreements?.map(checkedAgreement),
    doneActions: doneActionIds?.map(doneAction),
  };
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.map(([key, value]) => [key, key === 'text' || isFilled(value) ? value : null]));
};

/** Saves what was written on the client's device. Call it outside a transaction: a signature is drawn first. */
export const changeVisit = async (viewer, { version, ...sent }) => {
  if (!Object.keys(sent).every((key) => mayWrite(viewer, key))) throw forbidden('This cannot be saved here. Please hand the device back.');

  const save = (signaturePath) =>
    inTransaction(async () => {
      const draft = await findDraft(viewer, { lock: true });
      if (draft.version !== version) {
        throw conflict('stale_version', 'This entry was changed since you opened it.', { current: entryForClient(viewer, draft) });
      }
      const values = storedForm(viewer.limitedTo, draft, 'signature' in sent ? { ...sent, signaturePath } : sent);
      const { displayName = null } = viewer.limitedTo;
      return visitOf(viewer, await changeDraft(viewer, draft, { ...values, displayName, writtenTogether: true }));
    });

  if (!sent.signature) return save(null);
  await findDraft(viewer);
  return withStoredSignature(sent.signature, save);
};
