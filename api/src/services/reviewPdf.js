import { formatDate } from '../../../common/dates.js';
import { caseEntity } from '../../../common/entities/cases.js';
import { entryEntity } from '../../../common/entities/entries.js';
import { reviewEntity } from '../../../common/entities/goals.js';
import { can, redact } from '../../../common/rights.js';
import { countOf } from '../../../common/text.js';
import { reviews } from '../access/review.js';
import { formatInstantIn } from '../utils/zonedTime.js';
import { readEntriesByIds } from './entryFeed.js';
import { presentGoalFile } from './goalFile.js';
import { goalFileBlocks } from './goalPdf.js';
import { entryBlocks } from './pdf/entry.js';
import { box, dotted, facts, flatten, heading, paragraph } from './pdf/index.js';
import { contentOf } from './reviews.js';

/** The picked entries as they stood in the report. Only one thing overrides that: an entry that must no longer be shown is withheld. */
const readPickedEntries = async (viewer, picked) => {
  const asPicked = new Map(picked.map((entry) => [entry.id, entry]));
  const shown = (await readEntriesByIds(viewer, [...asPicked.keys()], { forClient: true })).map((entry) => {
    const { goalIds, amendmentIds } = asPicked.get(entry.id);
    const amendments = entry.amendments.filter(({ id }) => amendmentIds.includes(id));
    return { ...entry, amendments, goalIds: entry.goalIds ? goalIds : [], goals: undefined, significant: undefined };
  });
  return { shown, withheldCount: picked.length - shown.length };
};

const withheldNotice = (count) =>
  count > 0 &&
  box([paragraph(`Withheld: ${countOf(count, 'entry', 'entries')} since marked “entered in error” or “not for the client's copy”.`)], {
    tone: 'warning',
  });

const titled = (title, level, blocks) => flatten(blocks).length > 0 && [heading(title, { level }), blocks];

/** A report as this reader may see it, for sendPdf. */
export const reviewDocument = async (viewer, row) => {
  const review = reviews.present(viewer, row);
  const content = await contentOf(viewer, row);
  const client = redact(viewer.rights, caseEntity, content.client);
  const file = presentGoalFile(viewer, content);
  const { shown, withheldCount } = await readPickedEntries(viewer, review.entryIds && can(viewer.rights, entryEntity) ? content.entries : []);

  // An entry about several goals is printed once, under the first.
  const homeOf = (entry) => file.goals.find(({ id }) => entry.goalIds.includes(id));
  const entriesUnder = (goal) => shown.filter((entry) => homeOf(entry) === goal).map((entry) => entryBlocks(entry, viewer));
  const pointersFrom = (goal) =>
    shown
      .filter((entry) => entry.goalIds.includes(goal.id) && homeOf(entry) !== goal)
      .map((entry) => {
        const when = entry.occurredAt !== undefined && formatInstantIn(entry.occurredAt, viewer.organisation.timeZone);
        return paragraph(dotted(when, `printed under “${homeOf(entry).title ?? 'Goal'}”`), { small: true });
      });

  const isFinal = review.state === 'final';
  const period = `${formatDate(review.periodFrom)} to ${formatDate(review.periodTo)}`;
  return {
    title: isFinal ? 'Review report' : 'Review report (draft)',
    subtitle: dotted(client.clientName, period),
    fileName: `Review report ${review.periodTo}`,
    blocks: [
      facts([
        ['Birth date', client.birthDate && formatDate(client.birthDate)],
        ['Written by', review.authorName && content.authorName],
        ['Finished', isFinal && formatInstantIn(review.finalizedAt, viewer.organisation.timeZone)],
        ['Next review', review.nextReviewDate && formatDate(review.nextReviewDate)],
      ]),
      withheldNotice(withheldCount),
      titled(
        'Goals',
        1,
        goalFileBlocks(viewer, file, (goal) => titled('Entries', 3, [entriesUnder(goal), pointersFrom(goal)]))
      ),
      titled('Further entries', 1, entriesUnder(undefined)),
      titled(reviewEntity.fields.assessment.label, 1, paragraph(review.assessment)),
      titled(reviewEntity.fields.clientView.label, 1, box([paragraph(review.clientView)], { tone: 'client', title: 'As noted by the worker' })),
    ],
  };
};
