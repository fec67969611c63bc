import { entryEntity } from '../../../common/entities/entries.js';
import { isWorthKeeping } from '../../../common/entryRules.js';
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

const pick = (record, keys) => Object.fromEntries(keys.filter((key) => record[key] !== undefined).map((key) => [key, record[key]]));
const withoutEmpty = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
const blankValues = Object.fromEntries(editedKeys.map((key) => [key, fields[key].default ?? null]));

/**
 * A draft while it is being written. `start` is the stored draft, or the place and first values of a new one. Its state:
 *   values   what the editor shows. Saving never writes to it, except to bring in what another device wrote
 *   base     the values as the server has them
 *   stored   the server's record; null until there is one
 *   notice   'merged' or 'continued', after another device got in between
 *   error    why the last save failed
 */
export const openDraft = (start) => {
  const authorId = signInState.get().user.id;
  const place = withoutEmpty(pick(start, placeKeys));
  const first = { ...blankValues, ...pick(start, editedKeys) };
  const state = createState({ id: start.id ?? newId(), values: first, base: first, stored: start.id ? start : null });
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
    const { values, stored } = state.get();
    const isPreset = !start.id && same(values.participants, first.participants);
    return !isWorthKeeping({ ...stored, ...values, ...(isPreset && { participants: [] }) });
  };

  const isUnsaved = () => {
    const { values, base, stored } = state.get();
    if (!stored) return mayExist || !isEmpty();
    return stored.state === 'draft' && (unanswered.length > 0 || !same(base, values));
  };

  const wasSent = (key, value) => unanswered.some((sent) => same(sent[key], value));

  // Finalising empties a group's notes, so of those it is enough that they were sent.
  const holdsMyWords = (final) => {
    const { values, base } = state.get();
    const isIn = (key) => same(values[key], final[key]) || (key === 'caseNotes' && wasSent(key, values[key]));
    return wordKeys.every((key) => same(values[key], base[key]) || isIn(key));
  };

  const continueAsNewDraft = () => {
    const { values, base } = state.get();
    const caseNotes = values.caseNotes.filter((note) => !base.caseNotes.some((filed) => same(filed, note)));
    mayExist = false;
    update({
      id: newId(),
      stored: null,
      base: blankValues,
      values: { ...values, caseNotes, attachmentIds: [], goalRatings: [] },
      notice: 'continued',
    });
  };

  /** Takes in a record that this editor did not expect: from another device, or from a save whose answer was lost. */
  const takeIn = (current) => {
    const { values, base, stored, notice } = state.get();
    if (current.state === 'final') {
      if (holdsMyWords(current)) update({ stored: current, error: null });
      else continueAsNewDraft();
    } else {
      const changed = changesFrom(stored ?? {}, pick(current, editedKeys));
      const foreignKeys = Object.keys(changed).filter((key) => !wasSent(key, changed[key]));
      const merged = mergeDraft(pick(base, foreignKeys), pick(values, foreignKeys), pick(changed, foreignKeys), current.form);
      const keptBoth = wordKeys.some((key) => key in merged && !same(merged[key], values[key]) && !same(merged[key], changed[key]));
      update({ stored: current, base: { ...base, ...changed }, values: { ...values, ...merged }, notice: keptBoth ? 'merged' : notice });
    }
    unanswered = [];
  };

  const request = (extra) => {
    const { id, values, base, stored } = state.get();
    if (!stored) return api.post('/entries', { id, ...place, ...withoutEmpty(writable(changesFrom(blankValues, values))), ...extra });
    const answers = { ...Object.fromEntries(Object.keys(base.answers).map((key) => [key, null])), ...values.answers };
    return api.patch(`/entries/${id}`, { version: stored.version, ...patchFor(entryEntity, base, writable({ ...values, answers })), ...extra });
  };

  /** Gives whether the server now has what was sent. If not, the state has been put right for another try. */
  const send = async (extra) => {
    const { values, stored } = state.get();
    const mayBeRepeat = !stored && mayExist;
    unanswered.push(values);
    try {
      const record = await entries.written(request(extra));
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
      // Deleted on another device. It is made again under the same id, without the uploads that went with it.
      else if (stored && error.status === 404) update({ stored: null, values: { ...state.get().values, attachmentIds: [] } });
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
      const confirmed = pick(state.get().values, wordKeys);
      const isAsConfirmed = () => !state.get().notice && same(confirmed, pick(state.get().values, wordKeys));
      while (state.get().stored?.state !== 'final' && isAsConfirmed()) await send({ state: 'final' });
      if (state.get().stored?.state !== 'final' && !state.get().notice) update({ notice: 'merged' });
    });

  const discard = () =>
    inTurn(async () => {
      if (mayExist) await entries.remove(state.get().id).catch((error) => error.status === 404 || Promise.reject(error));
      mayExist = false;
      update({ stored: null, values: blankValues, base: blankValues });
    });

  return {
    place,
    state,
    isUnsaved,
    isEmpty,
    change: (changes) => update({ values: { ...state.get().values, ...changes }, error: null }),
    refuse: (problems) => update({ error: { fields: problems } }),
    dismissNotice: () => update({ notice: null }),
    /** For the record as a live event brought it. */
    receive: (current) => inTurn(() => current.id === state.get().id && current.version > state.get().stored?.version && takeIn(current)),
    save,
    finalise,
    discard,
  };
};
