import { setImmediate as nextTurn } from 'node:timers/promises';
import { formatDate } from '../../../../common/dates.js';
import { caseEntity } from '../../../../common/entities/cases.js';
import { formatBytes } from '../../../../common/files.js';
import { listAnswers } from '../../../../common/procedures.js';
import { dateIn } from '../../utils/zonedTime.js';
import { readCaseFields } from '../caseFields.js';
import { goalBlocks } from '../goalPdf.js';
import { describeRemoval, entryBlocks } from '../pdf/entry.js';
import { box, contents, dayOf, dotted, facts, flatten, heading, listed, pageBreak, paragraph, table, titled } from '../pdf/index.js';
import { gatherExport } from './gather.js';

const ENTRIES_PER_TURN = 100;

const monthNames = new Intl.DateTimeFormat('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' });

const inLines = (...parts) => parts.filter(Boolean).join('\n');

const describePeriod = ({ from, to }) => {
  if (from && to) return `${formatDate(from)} to ${formatDate(to)}`;
  return (from && `from ${formatDate(from)}`) || (to && `until ${formatDate(to)}`);
};

const headerBlocks = (header, caseFields, viewer) => [
  facts([
    ['Birth date', header.birthDate && formatDate(header.birthDate)],
    ['Address', header.address],
    ['Phone', header.phone],
    ...listAnswers(caseFields, header.customFields).map(({ label, text }) => [label, text]),
    ['Staff', listed(header.members?.map(({ name }) => name))],
    ['Groups', listed(header.groups?.map(({ name }) => name))],
    ['Status', caseEntity.fields.status.choices[header.status]],
    ['Opened', dayOf(header.createdAt, viewer)],
    ['Closed', dayOf(header.closedAt, viewer)],
    ['Next review', header.nextReviewDate && formatDate(header.nextReviewDate)],
  ]),
  box(
    header.warnings?.map((warning) => paragraph(warning)),
    { tone: 'warning', title: 'Warnings' }
  ),
  box(paragraph(header.summary), { title: "The team's summary" }),
];

const contactTable = (contacts) =>
  table({
    columns: [{ title: 'Name' }, { title: 'Role' }, { title: 'Reached at', share: 1.3 }, { title: 'Notes' }],
    rows: contacts.map((contact) => [
      inLines(contact.name, contact.organisation),
      inLines(contact.role, dotted(contact.guardian && 'Guardian', contact.emergency && 'Emergency contact', contact.confidential && 'Confidential')),
      inLines(contact.phone, contact.secondPhone, contact.email, contact.address),
      inLines(contact.callingRestriction, contact.notes),
    ]),
  });

const documentationBlocks = async (entries, viewer, options) => {
  const blocks = [];
  let lastMonth;
  for (const [index, entry] of entries.entries()) {
    const month = entry.occurredAt !== undefined && dateIn(entry.occurredAt, viewer.organisation.timeZone).slice(0, 7);
    if (month && month !== lastMonth) blocks.push(heading(monthNames.format(Date.parse(month)), { level: 2 }));
    lastMonth = month;
    blocks.push(...flatten(entryBlocks(entry, viewer, options)));
    if (index % ENTRIES_PER_TURN === 0) await nextTurn();
  }
  return blocks.length ? blocks : paragraph('There are no entries in this copy.');
};

const fileTable = (files, entries, viewer) => {
  const carried = (entry) => [entry, ...(entry.amendments ?? [])].flatMap(({ attachmentIds = [] }) => attachmentIds).map((id) => [id, entry]);
  const entryOf = new Map(entries.flatMap(carried));
  return table({
    columns: [{ title: 'Name', share: 2.4 }, { title: 'Entry of' }, { title: 'Uploaded', share: 2 }, { title: 'Size', share: 0.7, align: 'right' }],
    rows: files.map((file) => [
      dotted(file.name, describeRemoval(file)),
      dayOf(entryOf.get(file.id)?.occurredAt, viewer),
      dotted(dayOf(file.at, viewer), file.uploadedByName),
      file.size !== undefined && formatBytes(file.size),
    ]),
  });
};

/** A case's file for a period, as `sendPdf` takes it. */
export const caseDocument = async (viewer, caseId, choice) => {
  const { header, contacts, goalChoice, entries, files } = await gatherExport(viewer, caseId, choice);
  const forClient = choice.audience === 'client';
  const kind = forClient ? "Client's copy" : 'Case file';
  return {
    title: header.clientName ?? kind,
    subtitle: dotted(header.clientName && kind, describePeriod(choice)),
    fileName: [kind, header.clientName, viewer.today].filter(Boolean).join(' '),
    blocks: [
      headerBlocks(header, await readCaseFields(), viewer),
      heading('Contents', { level: 3 }),
      contents(),
      pageBreak(),
      titled('Contacts', contactTable(contacts)),
      titled('Goals', goalChoice && (await goalBlocks(viewer, caseId, goalChoice))),
      titled('Documentation', await documentationBlocks(entries, viewer, { withMarks: !forClient })),
      titled('Attachments and files', fileTable(files, entries, viewer)),
    ],
  };
};
