import { useFormikContext } from 'formik';
import Field from '../../components/forms/Field';
import { timeCategories } from '../../queries/timeCategories';
import { optionsInUse } from './options';

/** The kind of work, which appointments and time records share. */
const WorkFields = () => {
  const { initialValues } = useFormikContext();
  const { data } = timeCategories.useAll();
  const options = optionsInUse(data, initialValues.categoryId);
  const hint = data && !options.length ? 'There are none yet. An administrator adds them under Admin, Time categories.' : undefined;
  return (
    <>
      <Field name="categoryId" options={options} hint={hint} />
      <Field name="specialist" />
    </>
  );
};

export default WorkFields;
