import { entryEntity } from '../../../../common/entities/entries.js';
import { describeLateness } from '../../../../common/entryRules.js';
import { listAnswers } from '../../../../common/procedures.js';
import { dateIn } from '../../utils/zonedTime.js';
import { clientVoiceBlocks } from '../clientVoicePdf.js';
import { box, dotted, facts, heading, listed, paragraph, rule, together } from './blocks.js';
import { whenOf } from './dates.js';

const writtenLater = (entry, viewer) => describeLateness(entry, (instant) => dateIn(instant, viewer.organisation.timeZone));

export const describeRemoval = ({ removed, removedByName }) => removed && (removedByName ? `removed by ${removedByName}` : 'removed');

const attachmentName = ({ name = 'File', ...file }) => (file.removed ? `${name} (${describeRemoval(file)})` : name);

const note = (label, names) => names?.length > 0 && paragraph(`${label}: ${listed(names)}`, { small: true });

const contentBlocks = (entry, viewer) => [
  paragraph(entry.text),
  paragraph(entry.form?.name, { bold: true, keepWithNext: true }),
  facts(listAnswers(entry.form?.fields, entry.answers).map(({ label, text }) => [label, text])),
  clientVoiceBlocks(entry, viewer),
  note('Present', entry.participants),
  note('Goals', entry.goals?.map(({ title }) => title).filter(Boolean)),
  note('Attachments', entry.attachments?.map(attachmentName)),
];

const amendmentBlock = (amendment, viewer) =>
  box(contentBlocks(amendment, viewer), { title: dotted('Amendment', amendment.authorName, whenOf(amendment.finalizedAt, viewer)) });

/** A presented entry (see entryFeed.js) with its amendments. The team's marks show only `withMarks`. */
export const entryBlocks = (entry, viewer, { withMarks = false } = {}) => {
  const type = entryEntity.fields.type.choices[entry.type];
  const tags = dotted(
    entry.writtenTogether ? 'Written together' : entry.clientParticipated && 'Client took part',
    entry.followsId && "Worker's own view",
    withMarks && entry.significant && 'Significant',
    withMarks && entry.notForClient && "Not for the client's copy"
  );
  const blocks = [
    heading(dotted(whenOf(entry.occurredAt, viewer), type) || 'Entry', { level: 3, aside: dotted(entry.authorName, writtenLater(entry, viewer)) }),
    paragraph(tags, { small: true, bold: true, keepWithNext: true }),
    contentBlocks(entry, viewer),
    entry.amendments?.map((amendment) => amendmentBlock(amendment, viewer)),
  ];
  // An answer or a signature belongs on the page of the text that it was given to.
  return [entry.writtenTogether ? together(blocks) : blocks, rule()];
};
