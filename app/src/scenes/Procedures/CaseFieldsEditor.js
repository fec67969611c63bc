import { can } from '../../../../common/rights.js';
import FormScreen from '../../components/forms/FormScreen';
import Text from '../../components/Text';
import { caseForm } from '../../queries/procedures';
import { useRights } from '../../services/signInState';
import FormBuilder, { BUILDER_WIDTH } from './FormBuilder';

const CaseFieldsEditor = () => (
  <FormScreen title="Case fields" records={caseForm} id="only" readOnly={!can(useRights(), 'admin.settings', 'write')} maxWidth={BUILDER_WIDTH}>
    <FormBuilder
      before={
        <Text color="muted">
          Every case has these besides its name, birth date, phone and address. If you remove one, the cases that have filled it in go on showing it.
        </Text>
      }
    />
  </FormScreen>
);

export default CaseFieldsEditor;
