import { spokenResponses } from '../../../common/clientVoice.js';
import { namesIn, readBackSections } from '../../../common/readBack.js';
import { shortened } from '../../../common/text.js';
import { answerBlock, sectionBlocks } from './clientVoicePdf.js';
import { dayOf, dotted, paragraph } from './pdf/index.js';

const WHOLE_SIZES = [13, 12, 11, 10, 9];
const SHORTENED_SIZE = 10;
// The most characters of any one text, from what a page holds down to what fits however long every part is.
const TEXT_LENGTHS = Array.from({ length: 32 }, (_, step) => Math.round(4000 * 0.85 ** step));
const CHARACTERS_PER_ITEM = 40;
const NAME_LENGTH = 40;

const firstOfEachKind = (sections, most) =>
  sections.filter(({ kind }, index) => !kind || sections.slice(0, index).filter((earlier) => earlier.kind === kind).length < most);

/** The longest texts give way first, and the client's own last. */
const cutTo = (length, sections) => {
  const most = Math.max(1, Math.floor(length / CHARACTERS_PER_ITEM));
  return firstOfEachKind(sections, most).map(({ title, isClientVoice, items }) => {
    const cut = (text) => text && shortened(text, isClientVoice ? 2 * length : length);
    const kept = items.slice(0, most).map(({ text, detail }) => ({ text: cut(text), detail: cut(detail) }));
    return {
      title: shortened(title, length),
      isClientVoice,
      items: items.length > most ? [...kept, { detail: `And ${items.length - most} more` }] : kept,
    };
  });
};

/** The client's own copy of one entry. It speaks to them, on one page: in large type if that fits, then smaller, then shortened. */
export const clientCopyOf = (entry, viewer) => {
  const names = namesIn(entry, { toClient: true });
  const worker = entry.authorName ? shortened(names.worker, NAME_LENGTH) : 'us';
  const written = readBackSections(entry, names, { withText: true });
  const corrections = (entry.amendments ?? []).map(({ text, finalizedAt }) => ({
    kind: 'amendment',
    title: dotted('Added later', dayOf(finalizedAt, viewer)),
    items: [{ text }],
  }));
  const words =
    spokenResponses[entry.clientResponse] ?? (entry.earlierAnswers && 'This was changed after you answered. You can ask to answer again.');

  const page = (size, length) => {
    const fitted = (sections) => sectionBlocks(length ? cutTo(length, sections) : sections, size);
    const clientComment = length && entry.clientComment ? shortened(entry.clientComment, 2 * length) : entry.clientComment;
    return [
      length && paragraph(`We wrote more than fits on this page, so it is shortened. Ask ${worker} for all of it.`, { size, bold: true }),
      fitted(written),
      answerBlock({ ...entry, clientComment }, { title: 'Is this right? You answered', words, size }),
      fitted(corrections),
      paragraph(`This copy is yours to keep. If something is not right, tell ${worker}.`, { size }),
    ];
  };
  const [blocks, ...tighter] = [...WHOLE_SIZES.map((size) => page(size)), ...TEXT_LENGTHS.map((length) => page(SHORTENED_SIZE, length))];
  return {
    title: 'What we wrote together',
    subtitle: dotted(entry.displayName && `For ${shortened(entry.displayName, NAME_LENGTH)}`, dayOf(entry.occurredAt, viewer)),
    fileName: 'What we wrote together',
    blocks,
    tighter,
  };
};
