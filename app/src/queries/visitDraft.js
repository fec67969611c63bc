import { answerKeys, isAnswered } from '../../../common/clientVoice.js';
import { changesFrom, same } from '../../../common/same.js';
import { api } from '../services/api';
import { renewIfDue } from '../services/session';
import { createState } from '../utils/createState';
import { keepBothTexts } from '../utils/mergeDraft';
import { oneAtATime } from '../utils/oneAtATime';
import { inputOf, isReadBack, noAnswer, valuesOf } from '../utils/visitValues';

/**
 * The draft on the client's device. `state` has what the server last answered as `visit`, the `values` on the screen,
 * the last save's `failure`, and `isUnread` from when words come in from another device until the client has finished again.
 * While `isOvertaken`, saving would void an answer that was given on another device, so nothing is sent until `overrule` or `giveWay`.
 */
export const createVisitDraft = (opened) => {
  const state = createState({ visit: opened, values: valuesOf(opened.entry) });
  const update = (changes) => state.set({ ...state.get(), ...changes });
  const inTurn = oneAtATime();
  const storedInput = () => inputOf(valuesOf(state.get().visit.entry));
  const currentInput = () => inputOf(state.get().values);
  let lastSent = {};

  // Answers that were given but not saved yet. They go first, so that the entry keeps them even if they were changed while offline.
  const givenAnswers = [];

  const keepAnswer = () => isAnswered(currentInput()) && changesTo(currentInput()) && givenAnswers.push(currentInput());

  const change = (changes) => {
    const { values } = state.get();
    const next = { ...values, ...changes };
    const lapses = Object.keys(changesFrom(inputOf(values), inputOf(next))).some(isReadBack);
    if (lapses) keepAnswer();
    update({ values: lapses ? { ...next, ...noAnswer } : next });
  };

  // An answer goes whole and with every change, since the server drops one that is not sent along.
  const changesTo = (input) => {
    const changes = changesFrom(storedInput(), input);
    if (!Object.keys(changes).length) return null;
    const answer = answerKeys.filter((key) => input[key]).map((key) => [key, input[key]]);
    return Object.fromEntries([...Object.entries(changes), ...answer].filter(([key]) => opened.writable.includes(key)));
  };

  /** What we sent ourselves, in a request whose answer was lost, is no conflict. In a real one both texts are kept. */
  const takeIn = (entry) => {
    const [base, mine, theirs] = [storedInput(), currentInput(), valuesOf(entry)];
    const foreign = Object.entries(changesFrom(base, inputOf(theirs))).filter(([key, value]) => !(key in lastSent && same(lastSent[key], value)));
    const merged = (key) => {
      if (same(base[key], mine[key])) return theirs[key];
      return ['text', 'clientWords'].includes(key) ? keepBothTexts(base[key] ?? '', mine[key] ?? '', theirs[key]) : state.get().values[key];
    };
    const isAnswerKey = ([key]) => answerKeys.includes(key);
    const isAnsweredAnew = entry.answeredAt !== state.get().visit.entry.answeredAt || foreign.some(isAnswerKey);
    const isOvertaken = isAnswered(entry) && isAnsweredAnew && foreign.length > 0;
    change(Object.fromEntries(foreign.filter((field) => !isAnswerKey(field)).map(([key]) => [key, merged(key)])));
    update({ visit: { ...state.get().visit, entry }, isOvertaken, ...(foreign.length && { isUnread: true }) });
  };

  const send = async (input) => {
    if (state.get().isOvertaken) throw new Error('This entry was answered on another device.');
    const changes = changesTo(input);
    if (!changes) return;
    const { version } = state.get().visit.entry;
    const visit = await api.patch('/together', { version, ...changes }).catch((error) => {
      if (error.code === 'offline') lastSent = { ...lastSent, ...changes };
      throw error;
    });
    lastSent = {};
    update({ visit });
  };

  const sendAll = async () => {
    try {
      while (givenAnswers.length) {
        await send(givenAnswers[0]);
        givenAnswers.shift();
      }
      await send(currentInput());
    } catch (error) {
      if (!error.current) throw error;
      takeIn(error.current);
      await sendAll();
    }
  };

  const save = () =>
    inTurn(async () => {
      await renewIfDue();
      await sendAll().catch((failure) => {
        update({ failure });
        throw failure;
      });
      update({ failure: null });
    });

  const finish = () => {
    keepAnswer();
    update({ isUnread: false });
  };

  const overrule = () => update({ isOvertaken: false });

  const giveWay = () => {
    givenAnswers.length = 0;
    update({ isOvertaken: false, failure: null, values: valuesOf(state.get().visit.entry) });
  };

  return { state, change, finish, overrule, giveWay, save, isUnsaved: () => givenAnswers.length > 0 || Boolean(changesTo(currentInput())) };
};
