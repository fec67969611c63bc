import { mdiTrashCanOutline } from '@mdi/js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { procedures } from '../../queries/procedures';
import { confirm } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import FormBuilder, { BUILDER_WIDTH } from './FormBuilder';

const ProcedureEditor = ({ navigation, route }) => {
  const procedureId = route.params?.procedureId;
  const mayWrite = can(useRights(), 'admin.settings', 'write');

  const remove = async ({ resetForm }) => {
    const message = 'Entries that were written on it keep their form and their answers.';
    if (!(await confirm({ title: 'Delete this procedure?', message, action: 'Delete', danger: true }))) return;
    resetForm();
    await procedures.remove(procedureId);
    navigation.goBack();
  };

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
      {(form) => (
        <FormBuilder
          before={
            <>
              <Field name="name" autoFocus={!procedureId} />
              <Field name="description" style={{ minHeight: 72 }} />
            </>
          }
          after={
            <>
              <Field name="active" hint="Staff choose it in a technical entry." />
              {procedureId && mayWrite ? (
                <Button saves kind="dangerText" icon={mdiTrashCanOutline} label="Delete procedure" onPress={() => remove(form)} />
              ) : null}
            </>
          }
        />
      )}
    </FormScreen>
  );
};

export default ProcedureEditor;
