import { formatDate } from '../../../common/dates.js';
import { goalEntity, ratingEntity } from '../../../common/entities/goals.js';
import { describeRater, formatChange, ofPerspective, perspectives, progressOf, responsibleOf } from '../../../common/goalProgress.js';
import { can } from '../../../common/rights.js';
import { chartBlocks } from './chartPdf.js';
import { presentGoalFile, readGoalFile } from './goalFile.js';
import { withoutLeftOut } from './leftOut.js';
import { box, dayOf, dotted, facts, heading, paragraph, table, together } from './pdf/index.js';

const { fields } = goalEntity;

const titledTable = (title, columns, rows) => rows.length > 0 && [heading(title, { level: 3 }), table({ columns, rows })];

const wordingBlocks = (viewer, goal) => [
  heading(goal.title ?? 'Goal', {
    level: 2,
    aside: dotted(fields.status.choices[goal.status], dayOf(goal.status !== 'active' && goal.statusChangedAt, viewer)),
  }),
  box([paragraph(goal.clientWording)], { tone: 'client', title: fields.clientWording.label }),
  facts([
    [fields.indicator.label, goal.indicator],
    [fields.targetDate.label, goal.targetDate && formatDate(goal.targetDate)],
    ...['scaleLow', 'scaleHigh', 'statusNote'].map((key) => [fields[key].label, goal[key]]),
  ]),
];

const progressBlocks = (viewer, ratings) => {
  if (!can(viewer.rights, 'rating.value') || !can(viewer.rights, 'rating.at')) return null;
  const dated = ({ value, at }) => `${value} on ${dayOf(at, viewer)}`;
  const rows = perspectives.flatMap((perspective) => {
    const progress = progressOf(ofPerspective(ratings, perspective));
    if (!progress) return [];
    const { first, latest, change } = progress;
    return [[ratingEntity.fields.perspective.choices[perspective], dated(first), dated(latest), change !== null && formatChange(change)]];
  });
  const columns = [{ title: 'Rated by' }, { title: 'First rating' }, { title: 'Latest rating' }, { title: 'Change', share: 0.5, align: 'right' }];
  return together([chartBlocks(ratings, viewer.organisation.timeZone), table({ columns, rows })]);
};

const actionBlocks = (viewer, actions) => {
  const columns = [{ title: 'What', share: 2.6 }, { title: 'Who', share: 1.2 }, { title: 'Due' }, { title: 'Done', share: 2 }];
  const rowOf = (action) => [
    action.text,
    responsibleOf(action),
    action.dueDate && formatDate(action.dueDate),
    dotted(dayOf(action.doneAt, viewer), action.doneByName),
  ];
  const titles = { false: 'Open actions', true: 'Actions done', undefined: 'Actions' };
  return Object.entries(titles).map(([done, title]) =>
    titledTable(title, columns, actions.filter((action) => String(action.done) === done).map(rowOf))
  );
};

const ratingBlocks = (viewer, ratings) =>
  titledTable(
    'Ratings',
    [{ title: 'Date' }, { title: 'Rating', share: 2.2 }, { title: 'Note', share: 3.2 }],
    ratings.map((rating) => [dayOf(rating.at, viewer), rating.perspective && dotted(String(rating.value), describeRater(rating)), rating.note])
  );

/** A presented goal file, goal by goal. `moreAbout(goal, ratings)` gives the blocks that end each goal's part. */
export const goalFileBlocks = (viewer, { goals, actions, ratings }, moreAbout) => {
  const otherActions = actions.filter(({ goalId }) => !goals.some(({ id }) => id === goalId));
  return [
    ...goals.map((goal) => {
      const isAbout = ({ goalId }) => goalId === goal.id;
      const own = ratings.filter(isAbout);
      return [
        together([wordingBlocks(viewer, goal), progressBlocks(viewer, own)]),
        actionBlocks(viewer, actions.filter(isAbout)),
        moreAbout(goal, own),
      ];
    }),
    ...(otherActions.length ? [heading('Agreements', { level: 2 }), actionBlocks(viewer, otherActions)] : []),
  ];
};

/** The goals' part of the case's PDF. */
export const goalBlocks = async (viewer, caseId, { from, to, ...copy }) => {
  const file = await withoutLeftOut(await readGoalFile(viewer, caseId, { from, to }), copy);
  return goalFileBlocks(viewer, presentGoalFile(viewer, file), (goal, own) => ratingBlocks(viewer, own));
};
