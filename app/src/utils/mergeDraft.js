import { same } from '../../../common/same.js';

const sharedLinesLength = (a, b) => {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length && a.lastIndexOf('\n', length - 1) + 1;
};

/** One text with all that was written in two. What they began with is kept once, and mine comes last, where the cursor is. */
export const keepBothTexts = (base, mine, theirs) => {
  if (mine.includes(theirs)) return mine;
  if (theirs.includes(mine)) return theirs;
  const bothAppended = mine.startsWith(base) && theirs.startsWith(base);
  const shared = bothAppended ? base.length : sharedLinesLength(mine, theirs);
  return `${theirs.trimEnd()}\n\n${mine.slice(shared).trimStart()}`;
};

const threeWay = (resolve) => (base, mine, theirs) => {
  if (same(mine, base)) return theirs;
  return same(theirs, base) || same(theirs, mine) ? mine : resolve(base, mine, theirs);
};

const mergeText = threeWay((base, mine, theirs) => keepBothTexts(base ?? '', mine ?? '', theirs ?? ''));
const preferMine = threeWay((base, mine) => mine);
const mergeList = threeWay((base, mine = [], theirs = []) => [...new Set([...theirs, ...mine])]);

const mergeByKey =
  (merge) =>
  (base = {}, mine = {}, theirs = {}) =>
    Object.fromEntries(
      Object.keys({ ...theirs, ...mine })
        .map((key) => [key, merge(base[key], mine[key], theirs[key], key)])
        .filter(([, value]) => value !== undefined)
    );

const mergeItems = (idKey, textKey) => {
  const byId = (items = []) => Object.fromEntries(items.map((item) => [item[idKey], item]));
  const mergeItem = threeWay((base, mine, theirs) => ({
    ...theirs,
    ...mine,
    [textKey]: mergeText(base?.[textKey], mine?.[textKey], theirs?.[textKey]),
  }));
  return (...lists) => Object.values(mergeByKey(mergeItem)(...lists.map(byId)));
};

/** The fields of a draft that were changed both here and on another device, merged so that no words are lost. */
export const mergeDraft = (base, mine, theirs, form) => {
  const isWritten = (id) => form?.fields.some((field) => field.id === id && ['text', 'longText'].includes(field.kind));
  const merges = {
    text: mergeText,
    participants: mergeList,
    goalIds: mergeList,
    attachmentIds: mergeList,
    goalRatings: mergeItems('goalId', 'note'),
    caseNotes: mergeItems('caseId', 'text'),
    answers: mergeByKey((before, own, other, id) => (isWritten(id) ? mergeText : preferMine)(before, own, other)),
  };
  return mergeByKey((before, own, other, key) => (merges[key] ?? preferMine)(before, own, other))(base, mine, theirs);
};
