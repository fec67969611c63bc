import { pick } from '../../../common/pick.js';
import { canWrite } from '../../../common/rights.js';
import { changesFrom, same } from '../../../common/same.js';
import { api } from '../services/api';
import { toast } from '../services/dialogs';
import { signInState } from '../services/signInState';
import { keepBothTexts } from '../utils/mergeDraft';
import { newId } from '../utils/newId';
import { oneAtATime } from '../utils/oneAtATime';
import { reviews } from './reviews';

const textKeys = ['assessment', 'clientView'];
const editedKeys = ['periodFrom', 'periodTo', 'entryIds', 'nextReviewDate', ...textKeys];

/**
 * A review report while it is being written. `start` is the stored draft, or the case and first values of a new one.
 * `read()` gives what the form holds, and `adopt(changes)` puts into it what another device wrote.
 */
export const openReviewDraft = (start, { read, adopt }) => {
  const { id: authorId, rights } = signInState.get().user;
  const writableKeys = editedKeys.filter((key) => canWrite(rights, reviews.entity, key));
  let id = start.id ?? newId();
  let stored = start.id ? start : null;
  let base = pick(start, writableKeys);

  const changesTo = (keys) => changesFrom(base, pick(read(), keys));
  const isUnsaved = () => Object.keys(changesTo(writableKeys)).length > 0;

  /** Takes in the server's record, given the values that it was expected to hold. Where both sides wrote, both texts are kept. */
  const takeIn = (record, expected) => {
    const values = read();
    const foreign = Object.entries(changesFrom(expected, pick(record, writableKeys)));
    const ownChanges = changesFrom(expected, pick(values, writableKeys));
    const merge = (key, theirs) => (textKeys.includes(key) ? keepBothTexts(expected[key], values[key], theirs) : values[key]);
    const merged = Object.fromEntries(foreign.map(([key, theirs]) => [key, key in ownChanges ? merge(key, theirs) : theirs]));
    stored = record;
    base = pick(record, writableKeys);
    const news = changesFrom(values, merged);
    if (Object.keys(news).length) adopt(news);
    return news;
  };

  const continueAsNewDraft = () => {
    [id, stored] = [newId(), null];
    toast('This report was finished or deleted on another device. Your text goes on as a new draft.');
  };

  const request = (changes) =>
    stored
      ? reviews.written(api.patch(`/reviews/${id}`, { version: stored.version, ...changes }))
      : reviews.create({ id, caseId: start.caseId, ...base, ...changes });

  /** Gives false if another device got in between. */
  const send = async (keys, extra) => {
    const changes = changesTo(keys);
    try {
      takeIn(await request({ ...changes, ...extra }), { ...base, ...changes });
      return true;
    } catch (error) {
      const { current, status, code } = error;
      const lacksMyWords = current?.state === 'final' && Object.keys(changesFrom(current, pick(changes, textKeys))).length > 0;
      if (lacksMyWords || code === 'review_final' || (stored && status === 404)) continueAsNewDraft();
      else if (current) takeIn(current, base);
      else throw error;
      return false;
    }
  };

  const store = async (keys) => {
    while ((!stored || Object.keys(changesTo(keys)).length) && !(await send(keys)));
  };

  // A date that is refused must not keep the words from being saved.
  const storeAll = () =>
    store(writableKeys).catch(async (error) => {
      if (error.fields) await store(writableKeys.filter((key) => textKeys.includes(key)));
      throw error;
    });

  const enqueue = oneAtATime();
  const inTurn = (work) => enqueue(() => signInState.get().user?.id === authorId && work());

  return {
    getId: () => id,
    isUnsaved,
    isStored: () => Boolean(stored),
    save: () => inTurn(storeAll),
    finish: () =>
      inTurn(async () => {
        const confirmed = pick(read(), writableKeys);
        await storeAll();
        if (stored.state === 'draft' && same(confirmed, base)) await send([], { state: 'final' });
        if (stored?.state !== 'final') throw new Error('This draft was also changed on another device. Read it through, then finish it.');
      }),
    discard: () =>
      inTurn(async () => {
        try {
          if (stored) await reviews.remove(id, stored.version);
        } catch (error) {
          if (error.current?.state === 'draft') {
            takeIn(error.current, base);
            throw new Error('This draft has just been changed on another device, so it was not deleted. Please read it first.');
          }
          if (error.status !== 404) throw error;
        }
        stored = null;
        base = pick(read(), writableKeys);
      }),
  };
};
