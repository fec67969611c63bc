import { formatDate } from '../../../common/dates.js';
import { caseEntity } from '../../../common/entities/cases.js';
import { entryEntity } from '../../../common/entities/entries.js';
import { reviewEntity } from '../../../common/entities/goals.js';
import { can, canRead, redact } from '../../../common/rights.js';
import { countOf } from '../../../common/text.js';
import { reviews } from '../access/review.js';
import { readEntriesByIds } from './entryFeed.js';
import { presentGoalFile } from './goalFile.js';
import { goalFileBlocks } from './goalPdf.js';
import { hidingConfidential, withoutLeftOut } from './leftOut.js';
import { entryBlocks } from './pdf/entry.js';
import { box, dotted, facts, paragraph, titled, whenOf } from './pdf/index.js';
import { contentOf } from './reviews.js';

/** The entries as they stood in the report. Only one thing overrides that: an entry that must no longer be shown is withheld. */
const readListedEntries = async (viewer, listed) => {
  const asListed = new Map(listed.map((entry) => [entry.id, entry]));
  const shown = (await readEntriesByIds(viewer, [...asListed.keys()], { forClient: true })).map((entry) => {
    const { goalIds, amendmentIds } = asListed.get(entry.id);
    const amendments = entry.amendments.filter(({ id }) => amendmentIds.includes(id));
    return { ...entry, amendments, goalIds: entry.goalIds ? goalIds : [], goals: undefined, significant: undefined };
  });
  return { shown, withheldCount: listed.length - shown.length };
};

/** Two prints of one finished report never differ without saying so. */
const withheldNotice = ({ entries, ratings, actions }) => {
  const parts = [entries && countOf(entries, 'entry', 'entries'), ratings && countOf(ratings, 'rating'), actions && countOf(actions, 'agreement')];
  const what = parts.filter(Boolean).join(', ');
  const why = "An entry has since been marked “entered in error” or “not for the client's copy”.";
  return box(what && paragraph(`Withheld: ${what}. ${why}`), { tone: 'warning' });
};

/** A report as this reader may see it, for sendPdf. */
export const reviewDocument = async (viewer, row) => {
  const review = reviews.present(viewer, row);
  const content = await contentOf(viewer, row);
  const client = redact(viewer.rights, caseEntity, content.client);
  const asFiled = presentGoalFile(viewer, content);
  const file = presentGoalFile(viewer, await withoutLeftOut(content, { forClient: true }));
  const mayKnowOf = ({ isUnpicked }) => (isUnpicked ? canRead(viewer.rights, entryEntity, 'writtenTogether') : review.entryIds);
  const { shown, withheldCount } = await readListedEntries(viewer, can(viewer.rights, entryEntity) ? content.entries.filter(mayKnowOf) : []);
  const hideConfidential = await hidingConfidential(row.caseId);

  // An entry is printed once: with the visits, or else under the first of its goals.
  const visits = { title: 'Written together' };
  const homeOf = (entry) => (entry.writtenTogether ? visits : file.goals.find(({ id }) => entry.goalIds.includes(id)));
  const entriesUnder = (home) => shown.filter((entry) => homeOf(entry) === home).map((entry) => entryBlocks(hideConfidential(entry), viewer));
  const pointersFrom = (goal) =>
    shown
      .filter((entry) => entry.goalIds.includes(goal.id) && homeOf(entry) !== goal)
      .map((entry) => paragraph(dotted(whenOf(entry.occurredAt, viewer), `printed under “${homeOf(entry).title ?? 'Goal'}”`), { small: true }));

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
        ['Finished', whenOf(review.finalizedAt, viewer)],
        ['Next review', review.nextReviewDate && formatDate(review.nextReviewDate)],
      ]),
      withheldNotice({
        entries: withheldCount,
        ratings: asFiled.ratings.length - file.ratings.length,
        actions: asFiled.actions.length - file.actions.length,
      }),
      titled(
        'Goals',
        goalFileBlocks(viewer, file, (goal) => titled('Entries', [entriesUnder(goal), pointersFrom(goal)], { level: 3 }))
      ),
      titled(visits.title, entriesUnder(visits)),
      titled('Further entries', entriesUnder(undefined)),
      titled(reviewEntity.fields.assessment.label, paragraph(review.assessment)),
      titled(reviewEntity.fields.clientView.label, box([paragraph(review.clientView)], { tone: 'client', title: 'As noted by the worker' })),
    ],
  };
};
