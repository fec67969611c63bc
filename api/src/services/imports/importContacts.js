import { caseEntity } from '../../../../common/entities/cases.js';
import { importedFields } from '../../../../common/importColumns.js';
import { countOf } from '../../../../common/text.js';
import { requireReadable, requireRight } from '../../access/checks.js';
import { requireContactCase } from '../../access/contact.js';
import { refuseIfClosed } from '../../access/membership.js';
import { inTransaction } from '../../db/transaction.js';
import { badInput } from '../../errors.js';
import { checkGrants } from '../contactGrants.js';
import { publishImport } from './publishImport.js';
import { DEFAULT_ROLE, planImport, stateOfCases } from './planImport.js';
import { readInThread } from './readInThread.js';
import { lockImports, storeImport } from './storeImport.js';

const shownFields = ['clientName', 'birthDate', ...importedFields];

const requireAllowed = async (viewer, caseId) => {
  if (caseId) {
    const found = await requireContactCase(viewer, caseId);
    await checkGrants(viewer, [caseId]);
    return refuseIfClosed(found);
  }
  for (const right of ['admin.cases', 'admin.approvals']) requireRight(viewer, right, 'write');
  // Whether a row finds its case would give these away.
  for (const key of ['clientName', 'birthDate']) requireReadable(viewer, caseEntity, key);
};

const describeRow = ({ place, values, problems, outcome, hasNamesake = false, case: found }) => {
  const row = { place, outcome, hasNamesake, opensCase: Boolean(found?.isNew), problems };
  for (const key of shownFields) row[key] = values[key] ?? null;
  row.role ??= DEFAULT_ROLE;
  return row;
};

const describe = ({ columns, questions }, rows, id = null) => {
  const withOutcome = (wanted) => rows.filter(({ outcome }) => outcome === wanted);
  const newCases = new Set(withOutcome('new').flatMap((row) => (row.case.isNew ? [row.case] : [])));
  const counts = { new: withOutcome('new').length, known: withOutcome('known').length, problem: withOutcome('problem').length, cases: newCases.size };
  return { id, columns, questions, counts, rows: rows.map(describeRow) };
};

const refuseIfUnclear = ({ questions }, rows, skipProblems) => {
  const open = questions.find(({ answer }) => answer === null);
  if (open) throw badInput({ [open.key]: `${open.text} Nothing was imported.` });
  const faulty = rows.filter(({ outcome }) => outcome === 'problem');
  if (!faulty.length || skipProblems) return;
  const [{ place, problems }] = faulty;
  throw badInput({ file: `Nothing was imported: ${countOf(faulty.length, 'row has', 'rows have')} problems. ${place}: ${problems.join(' ')}` });
};

/** Imports a file into one case or, without `caseId`, into the register. `preview` stores nothing. */
export const importContacts = async (viewer, path, { preview, caseId, skipProblems, ...answers }) => {
  await requireAllowed(viewer, caseId);
  const file = await readInThread(path, { ...answers, isForOneCase: Boolean(caseId), country: viewer.organisation.country, today: viewer.today });
  if (preview) return describe(file, await planImport(viewer, file.rows, caseId));

  // Planned before the transaction, which holds up everyone on the embedded database, and again inside it only if it has to be.
  const plannedOn = await stateOfCases(caseId);
  const plan = await planImport(viewer, file.rows, caseId);
  const { rows, record } = await inTransaction(async () => {
    await lockImports();
    await requireAllowed(viewer, caseId);
    const planned = plannedOn === (await stateOfCases(caseId)) ? plan : await planImport(viewer, file.rows, caseId);
    refuseIfUnclear(file, planned, skipProblems);
    const added = planned.filter(({ outcome }) => outcome === 'new');
    return { rows: planned, record: added.length ? await storeImport(viewer, added, caseId) : null };
  });
  if (record) await publishImport(record, viewer.organisation.country);
  return describe(file, rows, record?.id);
};
