import { addDays } from '../../../common/dates.js';
import { REVIEW_NOTICE_DAYS } from '../../../common/goalProgress.js';
import { can } from '../../../common/rights.js';
import { cases } from '../access/case.js';
import { requireCase } from '../access/membership.js';
import { reviews } from '../access/review.js';
import { sql } from '../db/sql.js';
import { badInput, conflict } from '../errors.js';
import { dateIn } from '../utils/zonedTime.js';
import { instantsOf, readGoalFile } from './goalFile.js';
import { withoutLeftOut } from './leftOut.js';
import { differences, requireExisting } from './references.js';

const reportable = (caseId) => sql`"caseId" = ${caseId} AND state = 'final' AND "amendsId" IS NULL AND NOT "enteredInError" AND NOT "notForClient"`;

export const announcedUntil = (viewer) => addDays(viewer.today, REVIEW_NOTICE_DAYS);

const refuseIfFinal = (review) => {
  if (review.state === 'final') throw conflict('review_final', 'This report is finished and cannot be changed. Start a new one.');
};

/** The earliest date in the file that the viewer may know of. */
const beginningOf = async (viewer, caseId) => {
  const firsts = await sql`
    SELECT "createdAt" AS "case.createdAt",
      (SELECT min(at) FROM ratings WHERE "caseId" = cases.id) AS "rating.at",
      (SELECT min("occurredAt") FROM entries WHERE "caseId" = cases.id AND state = 'final') AS "entry.occurredAt"
    FROM cases WHERE id = ${caseId}`.first();
  const known = Object.entries(firsts).flatMap(([right, instant]) => (instant !== null && can(viewer.rights, right) ? [instant] : []));
  return dateIn(Math.min(Date.now(), ...known), viewer.organisation.timeZone);
};

/** From the last review that took place, never from one that is planned. Its last day counts again, since more may have happened on it. */
export const defaultPeriod = async (viewer, caseId, periodTo = viewer.today) => {
  const { last } =
    await sql`SELECT max("periodTo") AS last FROM reviews WHERE "caseId" = ${caseId} AND state = 'final' AND "periodTo" <= ${periodTo}`.first();
  const start = last ?? (await beginningOf(viewer, caseId));
  return { periodFrom: start < periodTo ? start : periodTo, periodTo };
};

/** All that a report prints besides its own fields, as whole rows. Each reader's rights are applied when it is drawn. */
const gatherContent = async (viewer, review) => {
  const period = { from: review.periodFrom, to: review.periodTo };
  const { from, to } = instantsOf(period, viewer.organisation.timeZone);
  // What was written together with the client is in it, picked or not.
  const entries = await sql`
    SELECT id, "goalIds", id <> ALL(${review.entryIds}) AS "isUnpicked",
      ARRAY(SELECT id FROM entries later WHERE later."amendsId" = entries.id AND later.state = 'final') AS "amendmentIds"
    FROM entries WHERE (id = ANY(${review.entryIds}) OR "writtenTogether") AND ${reportable(review.caseId)} AND "occurredAt" >= ${from} AND "occurredAt" < ${to}
    ORDER BY "occurredAt", id`.all();
  const client = await sql`SELECT "clientName", "birthDate" FROM cases WHERE id = ${review.caseId}`.first();
  const file = await withoutLeftOut(await readGoalFile(viewer, review.caseId, period), { forClient: true });
  return { client, entries, authorName: review.authorName ?? viewer.name, ...file };
};

/** A finished report's content is as it was then; a draft's is as it would be now. */
export const contentOf = async (viewer, review) =>
  review.state === 'final'
    ? (await sql`SELECT content FROM review_contents WHERE "reviewId" = ${review.id}`.first()).content
    : gatherContent(viewer, review);

const check = async (viewer, review, before) => {
  const problems = {};
  if (review.periodTo > viewer.today) problems.periodTo = 'The period must not end in the future.';
  if (review.periodFrom > review.periodTo) problems.periodFrom = 'The period must not begin after it ends.';
  if (review.state === 'final' && review.nextReviewDate && review.nextReviewDate <= viewer.today) {
    problems.nextReviewDate = 'The next review must be after today.';
  }
  if (Object.keys(problems).length) throw badInput(problems);
  // One that a colleague marks after it was picked is dropped when the report is drawn, so that the draft can still be saved.
  const { added } = differences(before?.entryIds ?? [], review.entryIds);
  const refusal = "Only final entries of this case can go into a report, and none that is marked “not for the client's copy”.";
  await requireExisting('entries', added, 'entryIds', refusal, reportable(review.caseId));
};

const setNextReview = async (viewer, { caseId, nextReviewDate }) => {
  if (!can(viewer.rights, 'case.nextReviewDate', 'write')) return;
  const row = await cases.find(viewer, caseId, { lock: true });
  const wasDue = row.nextReviewDate && row.nextReviewDate <= announcedUntil(viewer);
  if (nextReviewDate || wasDue) await cases.update(viewer, row, { nextReviewDate: nextReviewDate ?? null });
};

const save = async (viewer, review, before) => {
  await check(viewer, review, before);
  const write = (values) => (before ? reviews.update(viewer, before, values) : reviews.insert(viewer, values));
  if (review.state !== 'final') return write(review);

  const content = await gatherContent(viewer, review);
  const row = await write({
    ...review,
    entryIds: content.entries.filter(({ isUnpicked }) => !isUnpicked).map(({ id }) => id),
    finalizedAt: Date.now(),
  });
  await sql`INSERT INTO review_contents ("reviewId", content) VALUES (${row.id}, ${JSON.stringify(content)})`.run();
  await setNextReview(viewer, row);
  return row;
};

export const startReview = async (viewer, values) => {
  await requireCase(viewer, values.caseId, { open: true });
  const { periodFrom, periodTo } = await defaultPeriod(viewer, values.caseId, values.periodTo ?? undefined);
  return save(viewer, { entryIds: [], ...values, periodFrom: values.periodFrom ?? periodFrom, periodTo, authorId: viewer.id });
};

// Like an entry's draft, it can be finished after the case has been closed.
export const changeReview = (viewer, draft, values) => {
  refuseIfFinal(draft);
  return save(viewer, { ...draft, ...values, periodFrom: values.periodFrom ?? draft.periodFrom, periodTo: values.periodTo ?? draft.periodTo }, draft);
};

export const deleteReview = (viewer, draft) => {
  refuseIfFinal(draft);
  return reviews.remove(viewer, draft);
};
