import { describeAnswer, spokenResponses } from '../../../common/clientVoice.js';
import { formatDate } from '../../../common/dates.js';
import { namesIn, readBackSections } from '../../../common/readBack.js';
import { SIGNATURE_ASPECT, signaturePathData } from '../../../common/signature.js';
import { dateIn, formatInstantIn } from '../utils/zonedTime.js';
import { box, colours, dotted, drawing, paragraph, together } from './pdf/index.js';

const SIGNATURE_WIDTH = 150;

export const signatureBlock = (strokes) =>
  strokes && drawing({ height: SIGNATURE_WIDTH / SIGNATURE_ASPECT, shapes: { path: signaturePathData(strokes, SIGNATURE_WIDTH), lineWidth: 1.2 } });

const sectionBlocks = (sections, size) =>
  sections.map(({ title, isClientVoice, items }) =>
    box(
      items.map(({ text, detail }) => [paragraph(text, { size }), paragraph(detail, { size: size && size - 1, colour: colours.muted })]),
      { title, tone: isClientVoice ? 'client' : 'plain' }
    )
  );

const answerBlock = (answer, { title, words, size }) =>
  together(
    box([paragraph(words, { bold: true, size }), paragraph(answer.clientComment, { size }), signatureBlock(answer.signature)], {
      tone: 'client',
      title,
    })
  );

/** What follows the text of an entry that was written together. `entry` is as the viewer may see it. */
export const clientVoiceBlocks = (entry, viewer) => {
  const names = namesIn(entry);
  const answerOf = (answer, label) =>
    answerBlock(answer, {
      title: dotted(label, answer.answeredAt && formatInstantIn(answer.answeredAt, viewer.organisation.timeZone)),
      words: (entry.writtenTogether || answer.clientResponse) && describeAnswer(answer),
    });
  return [
    sectionBlocks(readBackSections(entry, names)),
    (entry.writtenTogether || entry.clientResponse || entry.clientComment || entry.signature) && answerOf(entry, `${names.client} answered`),
    entry.earlierAnswers?.map((earlier) => [
      answerOf(earlier, 'Earlier answer, which no longer counts'),
      paragraph('It was given to this:', { small: true, keepWithNext: true }),
      sectionBlocks(readBackSections(earlier, names, { withText: true })),
    ]),
  ];
};

/** The client's own copy of one entry: large type, and it speaks to them. */
export const clientCopyOf = (entry, viewer) => {
  const names = namesIn(entry, { toClient: true });
  const dayOf = (instant) => instant && formatDate(dateIn(instant, viewer.organisation.timeZone));
  const corrections = (entry.amendments ?? []).map(({ text, finalizedAt }) => ({
    title: dotted('Added later', dayOf(finalizedAt)),
    items: [{ text }],
  }));
  const words =
    spokenResponses[entry.clientResponse] ?? (entry.earlierAnswers && 'This was changed after you answered. You can ask to answer again.');

  const blocksIn = (size) => [
    sectionBlocks(readBackSections(entry, names, { withText: true }), size),
    answerBlock(entry, { title: 'Is this right? You answered', words, size }),
    sectionBlocks(corrections, size),
    paragraph(`This copy is yours to keep. If something is not right, tell ${entry.authorName ? names.worker : 'us'}.`, { size }),
  ];
  return {
    title: 'What we wrote together',
    subtitle: dotted(entry.displayName && `For ${entry.displayName}`, dayOf(entry.occurredAt)),
    fileName: 'What we wrote together',
    blocks: blocksIn(13),
    tighter: [12, 11, 10, 9].map(blocksIn),
  };
};
