import { describeAnswer } from '../../../common/clientVoice.js';
import { namesIn, readBackSections } from '../../../common/readBack.js';
import { SIGNATURE_ASPECT, signaturePathData } from '../../../common/signature.js';
import { box, colours, dotted, drawing, paragraph, together, whenOf } from './pdf/index.js';

const SIGNATURE_WIDTH = 150;

export const signatureBlock = (strokes) =>
  strokes && drawing({ height: SIGNATURE_WIDTH / SIGNATURE_ASPECT, shapes: { path: signaturePathData(strokes, SIGNATURE_WIDTH), lineWidth: 1.2 } });

export const sectionBlocks = (sections, size) =>
  sections.map(({ title, isClientVoice, items }) =>
    box(
      items.map(({ text, detail }) => [paragraph(text, { size }), paragraph(detail, { size: size && size - 1, colour: colours.muted })]),
      { title, tone: isClientVoice ? 'client' : 'plain' }
    )
  );

export const answerBlock = (answer, { title, words, size }) =>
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
      title: dotted(label, whenOf(answer.answeredAt, viewer)),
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
