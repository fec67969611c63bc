import { entryEntity } from '../../../../../common/entities/entries.js';
import { canWrite } from '../../../../../common/rights.js';
import { useRights } from '../../../services/signInState';
import ProcedureForm from '../../Procedures/ProcedureForm';
import { withValues } from './withValues';

/** The specialist procedure of a technical entry. */
const DraftForm = ({ draft, type, procedureId, answers, errors }) => {
  const rights = useRights();
  const form = draft.state.useValue(({ stored }) => (stored?.procedureId === procedureId ? stored.form : null));
  if (type !== 'technical' || !canWrite(rights, entryEntity, 'answers')) return null;
  return <ProcedureForm procedureId={procedureId} form={form} answers={answers} problems={errors} onChange={draft.change} />;
};

export default withValues(['type', 'procedureId', 'answers'], DraftForm);
