import { useFormikContext } from 'formik';
import Column from '../../components/Column';
import Field from '../../components/forms/Field';
import Row from '../../components/Row';
import { useIsWide } from '../../utils/theme';
import FieldList from './FieldList';
import FormPreview from './FormPreview';

export const BUILDER_WIDTH = 1080;

/** Edits the surrounding form's `fields`, with the preview beside or below them. `before` and `after` stand around the list. */
const FormBuilder = ({ before, after }) => {
  const isWide = useIsWide();
  const { values } = useFormikContext();
  return (
    <Row gap={isWide ? 32 : 20} top style={!isWide && { flexDirection: 'column', alignItems: 'stretch' }}>
      <Column gap={16} grow={isWide}>
        {before}
        <Field name="fields" control={FieldList} />
        {after}
      </Column>
      <Column grow={isWide}>
        <FormPreview fields={values.fields} />
      </Column>
    </Row>
  );
};

export default FormBuilder;
