import { entryEntity } from '../../../../../common/entities/entries.js';
import { canWrite } from '../../../../../common/rights.js';
import { useRights } from '../../../services/signInState';
import ProcedureForm from '../../Procedures/ProcedureForm';
import { useDraftValues } from './useDraftValues';

/** The specialist procedure of a technical entry. */
const DraftForm = ({ draft }) => {
  const rights = useRights();
  const { type, procedureId, answers } = useDraftValues(draft, ['type', 'procedureId', 'answers']);
  const form = draft.state.useValue(({ stored }) => (stored?.procedureId === procedureId ? stored.form : null));
  const problems = draft.state.useValue(({ error }) => error?.fields);
  if (type !== 'technical' || !canWrite(rights, entryEntity, 'answers')) return null;
  return <ProcedureForm procedureId={procedureId} form={form} answers={answers} problems={problems} onChange={draft.change} />;
};

export default DraftForm;
