import { utils, write } from 'xlsx';
import { formatDate } from '../../../../common/dates.js';
import { specialistShareOf } from './summarise';

// The format "@" keeps a name such as "=1+1" text, even when someone edits its cell.
const text = (value) => ({ t: 's', v: value, z: '@' });
const number = (value, format) => (value === undefined ? null : { t: 'n', v: value, z: format });

const sheetOf = (headings, rows) => ({
  ...utils.aoa_to_sheet([headings.map(text), ...rows]),
  '!cols': headings.map((heading, index) => ({ wch: rows[0]?.[index]?.t === 's' ? 32 : heading.length + 4 })),
});

/** Each line is `[names, sums]`. Hours are not rounded, so that they add up; whole minutes stand beside them. */
const hoursSheet = ({ measures, total }, nameHeadings, lines) => {
  const hasShare = 'specialistMinutes' in total;
  const figureHeadings = measures.map(({ key, label }) => (key === 'minutes' ? label : `${label} (hours)`));
  const rowOf = ([names, sums]) => [
    ...nameHeadings.map((_, index) => (index < names.length ? text(names[index]) : null)),
    number(sums.minutes, '0'),
    ...measures.map(({ key }) => number(sums[key] / 60, '0.00')),
    hasShare ? number(specialistShareOf(sums), '0%') : null,
  ];
  return sheetOf(
    [...nameHeadings, 'Minutes', ...figureHeadings, ...(hasShare ? ['Specialist share'] : [])],
    [...lines, [['Total'], total]].map(rowOf)
  );
};

/** A summarised report as an XLSX file, for `saveBytes`. */
export const workbookOf = (report, { from, to }, organisation) => {
  const { cases, categories, goals } = report;
  const byName = (line) => [[line.name], line];
  const sheets = {
    Hours: hoursSheet(
      report,
      ['Case', 'Category'],
      cases.flatMap((theCase) => theCase.categories.map((category) => [[theCase.name, category.name], category]))
    ),
    Cases: hoursSheet(report, ['Case'], cases.map(byName)),
    Categories: hoursSheet(report, ['Category'], categories.map(byName)),
    ...(goals && {
      Goals: sheetOf(
        ['Status today', 'Goals'],
        goals.map(({ label, count }) => [text(label), number(count, '0')])
      ),
    }),
    Period: sheetOf(
      ['Organisation', 'First day', 'Last day', 'Time zone'],
      [[organisation.name, formatDate(from), formatDate(to), organisation.timeZone].map(text)]
    ),
  };
  return {
    name: `Hours ${from} to ${to}.xlsx`,
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    base64: write({ SheetNames: Object.keys(sheets), Sheets: sheets }, { type: 'base64', bookType: 'xlsx', bookSST: true, compression: true }),
  };
};
