import { goalEntity } from '../../../../common/entities/goals.js';

const measureLabels = { minutes: 'Hours', specialistMinutes: 'Specialist service', unsubmittedMinutes: 'Not yet submitted' };

const groupedBy = (rows, key) => {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[key])) groups.set(row[key], []);
    groups.get(row[key]).push(row);
  }
  return [...groups.values()];
};

/** The server's report as the screen and the workbook show it. What the reader's role hides has no column and no name. */
export const summarise = ({ rows, goals }, { seesCases, seesCategories }) => {
  const measures = Object.entries(measureLabels)
    .map(([key, label]) => ({ key, label }))
    .filter(({ key }) => rows.every((row) => key in row));
  const sumOf = (some) => Object.fromEntries(measures.map(({ key }) => [key, some.reduce((sum, row) => sum + row[key], 0)]));
  const categoryOf = (some) => ({ ...sumOf(some), id: some[0].categoryId, name: seesCategories ? some[0].categoryName : 'All categories' });
  const caseName = ({ caseId, clientName }, index) => {
    if (!seesCases) return 'All cases';
    return caseId ? (clientName ?? `Case ${index + 1}`) : 'No case';
  };

  return {
    measures,
    total: sumOf(rows),
    cases: groupedBy(rows, 'caseId').map((some, index) => ({
      ...sumOf(some),
      id: some[0].caseId,
      name: caseName(some[0], index),
      categories: some.map((row) => categoryOf([row])),
    })),
    categories: groupedBy(rows, 'categoryId')
      .map(categoryOf)
      .sort((a, b) => b.minutes - a.minutes),
    goals: goals && Object.entries(goalEntity.fields.status.choices).map(([status, label]) => ({ label, count: goals[status] })),
  };
};

/** From 0 to 1, or undefined where it is hidden or there is no time. */
export const specialistShareOf = ({ minutes, specialistMinutes }) =>
  minutes && specialistMinutes !== undefined ? specialistMinutes / minutes : undefined;
