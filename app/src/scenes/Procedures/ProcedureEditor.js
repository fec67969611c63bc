import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { procedures } from '../../queries/procedures';
import { useRights } from '../../services/signInState';
import DeleteRecordButton from '../Admin/DeleteRecordButton';
import FormBuilder, { BUILDER_WIDTH } from './FormBuilder';

const ProcedureEditor = ({ route }) => {
  const procedureId = route.params?.procedureId;
  const mayWrite = can(useRights(), 'admin.settings', 'write');

  return (
    <FormScreen
      title={procedureId ? 'Edit procedure' : 'New procedure'}
      subtitle={procedureId && 'Entries that are already begun keep the form as it was.'}
      records={procedures}
      id={procedureId}
      defaults={{ active: true }}
      readOnly={!mayWrite}
      maxWidth={BUILDER_WIDTH}
    >
      <FormBuilder
        before={
          <>
            <Field name="name" autoFocus={!procedureId} />
            <Field name="description" />
          </>
        }
        after={
          <>
            <Field name="active" hint="Staff choose it in a technical entry." />
            {procedureId && mayWrite ? (
              <DeleteRecordButton records={procedures} message="Entries that were written on it keep their form and their answers." />
            ) : null}
          </>
        }
      />
    </FormScreen>
  );
};

export default ProcedureEditor;
