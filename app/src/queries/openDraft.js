import { answerKeys, changesReadBack, isAnswered } from '../../../common/clientVoice.js';
import { entryEntity } from '../../../common/entities/entries.js';
import { isWorthKeeping } from '../../../common/entryRules.js';
import { pick } from '../../../common/pick.js';
import { canWrite } from '../../../common/rights.js';
import { changesFrom, same } from '../../../common/same.js';
import { api } from '../services/api';
import { signInState } from '../services/signInState';
import { createState } from '../utils/createState';
import { mergeDraft } from '../utils/mergeDraft';
import { newId } from '../utils/newId';
import { oneAtATime } from '../utils/oneAtATime';
import { entries } from './entries';
import { patchFor } from './writing';

const { fields } = entryEntity;
const keysWhere = (test) => Object.keys(fields).filter((key) => !fields[key].server && test(fields[key]));
const editedKeys = keysWhere((field) => !field.link);
const placeKeys = keysWhere((field) => field.fixed);
const wordKeys = ['text', 'answers', 'caseNotes'];

const withoutEmpty = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
const blankValues = Object.fromEntries(editedKeys.map((key) => [key, fields[key].default ?? null]));

const answerOf = (record) => pick(record, [...answerKeys, 'answeredAt']);

export const firstValuesOf = (start) => ({ ...blankValues, ...pick(start, editedKeys) });

/**
 * A draft while it is being written. `start` is the stored draft, or the place and first values of a new one.
 * `read()` gives what the form holds. Saving never writes to the form, except that `adopt(changes)` brings in what another device wrote.
 *   base     the values as the server has them
 *   stored   the server's record; null until there is one
 *   notice   what happened when another device got in between (see DraftNotices)
 *   waived   the client's answer that the author has agreed to void
 *   error    why the last save failed
 */
export const openDraft = (start, { read, adopt }) => {
  const authorId = signInState.get().user.id;
  const place = withoutEmpty(pick(start, placeKeys));
  const first = firstValuesOf(start);
  const state = createState({ id: start.id ?? newId(), base: first, stored: start.id ? start : null });
  const update = (changes) => state.set({ ...state.get(), ...changes });

  // Sent without an answer, so the server may hold any of these.
  let unanswered = [];
  let mayExist = Boolean(start.id);

  const writable = (values) => {
    const { rights } = signInState.get().user;
    return pick(
      values,
      editedKeys.filter((key) => canWrite(rights, entryEntity, key))
    );
  };

  // The participants that a new entry opens with are not the author's work.
  const isEmpty = () => {
    const values = read();
    const isPreset = !start.id && same(values.participants, first.participants);
    return !isWorthKeeping({ ...state.get().stored, ...values, ...(isPreset && { participants: [] }) });
  };

  const isUnsaved = () => {
    const { base, stored } = state.get();
    if (!stored) return mayExist || !isEmpty();
    return stored.state === 'draft' && (unanswered.length > 0 || !same(base, read()));
  };

  const wasSent = (key, value) => unanswered.some((sent) => same(sent[key], value));

  // Finalising empties a group's notes, so of those it is enough that they were sent.
  const holdsMyWords = (final) => {
    const [values, { base }] = [read(), state.get()];
    const isIn = (key) => same(values[key], final[key]) || (key === 'caseNotes' && wasSent(key, values[key]));
    return wordKeys.every((key) => same(values[key], base[key]) || isIn(key));
  };

  const holdsAnswer = (record) => Boolean(record) && isAnswered(record) && !same(state.get().waived, answerOf(record));

  /** Leaves `record` as it is, and takes along what was added here. */
  const continueAsNewDraft = (record, notice) => {
    const [values, { base }] = [read(), state.get()];
    const addedTo = (key) => values[key].filter((item) => ![...base[key], ...(record[key] ?? [])].some((left) => same(left, item)));
    mayExist = false;
    adopt({ caseNotes: addedTo('caseNotes'), attachmentIds: addedTo('attachmentIds'), goalRatings: addedTo('goalRatings') });
    update({ id: newId(), stored: null, base: blankValues, notice });
  };

  const merge = (current) => {
    const [values, { base, stored, notice }] = [read(), state.get()];
    const changed = changesFrom(stored ?? {}, pick(current, editedKeys));
    const foreignKeys = Object.keys(changed).filter((key) => !wasSent(key, changed[key]));
    const merged = mergeDraft(pick(base, foreignKeys), pick(values, foreignKeys), pick(changed, foreignKeys), current.form);
    if (holdsAnswer(current) && changesReadBack(current, { ...values, ...merged })) return continueAsNewDraft(current, 'answered');

    const keptBoth = wordKeys.some((key) => key in merged && !same(merged[key], values[key]) && !same(merged[key], changed[key]));
    adopt(merged);
    return update({ stored: current, base: { ...base, ...changed }, notice: keptBoth ? 'merged' : notice });
  };

  /** Takes in a record that this editor did not expect: from another device, or from a save whose answer was lost. */
  const takeIn = (current) => {
    if (current.state === 'draft') merge(current);
    else if (holdsMyWords(current)) update({ stored: current, error: null });
    else continueAsNewDraft(current, 'continued');
    unanswered = [];
  };

  // Deleted on another device. It is made again under the same id, without the uploads that went with it.
  const startAgain = () => {
    adopt({ attachmentIds: [] });
    update({ stored: null });
  };

  const request = (values, extra) => {
    const { id, base, stored } = state.get();
    if (!stored) return api.post('/entries', { id, ...place, ...withoutEmpty(writable(changesFrom(blankValues, values))), ...extra });
    const answers = { ...Object.fromEntries(Object.keys(base.answers).map((key) => [key, null])), ...values.answers };
    return api.patch(`/entries/${id}`, { version: stored.version, ...patchFor(entryEntity, base, writable({ ...values, answers })), ...extra });
  };

  /** Gives whether the server now has what was sent. If not, the state has been put right for another try. */
  const send = async (extra) => {
    const [values, { stored }] = [read(), state.get()];
    // A key can arrive between the answer and the editor's showing it.
    if (holdsAnswer(stored) && changesReadBack(stored, values)) {
      takeIn(stored);
      return false;
    }
    const mayBeRepeat = !stored && mayExist;
    unanswered.push(values);
    try {
      const record = await entries.written(request(values, extra));
      mayExist = true;
      if (mayBeRepeat) {
        takeIn(record);
        return false;
      }
      unanswered = [];
      update({ stored: record, base: values });
      return true;
    } catch (error) {
      if (error.code === 'offline') mayExist = true;
      else unanswered.pop();

      if (error.current) takeIn(error.current);
      else if (stored && error.status === 404) startAgain();
      else throw error;
      return false;
    }
  };

  const enqueue = oneAtATime();
  // A waiting save must not go out under the next user's sign-in.
  const inTurn = (work) => enqueue(() => signInState.get().user?.id === authorId && work());

  const saving = (work) =>
    inTurn(async () => {
      update({ isSaving: true });
      try {
        await work();
        update({ isSaving: false, error: null, savedAt: Date.now() });
      } catch (error) {
        update({ isSaving: false, error });
        throw error;
      }
    });

  /** `evenIfEmpty` is for those who need the draft to exist. Gives the stored record, if there is one. */
  const save = async ({ evenIfEmpty } = {}) => {
    const isDue = () => isUnsaved() || (evenIfEmpty && !state.get().stored);
    if (isDue()) {
      await saving(async () => {
        while (isDue() && !(await send()));
      });
    }
    return state.get().stored;
  };

  /** Stops short, with a notice, rather than make words final that the author has not seen. */
  const finalise = () =>
    saving(async () => {
      update({ notice: null });
      const confirmed = pick(read(), wordKeys);
      const isAsConfirmed = () => !state.get().notice && same(confirmed, pick(read(), wordKeys));
      while (state.get().stored?.state !== 'final' && isAsConfirmed()) await send({ state: 'final' });
      if (state.get().stored?.state !== 'final' && !state.get().notice) update({ notice: 'merged' });
    });

  /** Gives false, with a notice, rather than delete what the author has not seen. */
  const discard = () =>
    inTurn(async () => {
      const { id, stored } = state.get();
      try {
        if (mayExist) await entries.remove(id, stored?.version ?? 1);
      } catch (error) {
        if (error.current) {
          update({ notice: 'changed' });
          takeIn(error.current);
          return false;
        }
        if (error.status !== 404) throw error;
      }
      mayExist = false;
      adopt(blankValues);
      update({ stored: null, base: blankValues });
      return true;
    });

  return {
    place,
    state,
    read,
    isUnsaved,
    isEmpty,
    /** Whether the text is closed to changes, because the client has answered it. */
    isHeld: () => holdsAnswer(state.get().stored),
    waiveAnswerOf: (record) => update({ waived: answerOf(record) }),
    dismissNotice: () => update({ notice: null }),
    /** For the record as a live event brought it. */
    receive: (current) => inTurn(() => current.id === state.get().id && current.version > state.get().stored?.version && takeIn(current)),
    save,
    finalise,
    discard,
  };
};
