import { useFormikContext } from 'formik';
import Banner from '../Banner';
import { useFormDefinition } from './FormContext';

/** Why the form was not saved, where no field on the screen says so. */
const FormProblem = () => {
  const { status, errors } = useFormikContext();
  const { shown } = useFormDefinition();
  const unplaced = Object.entries(errors).filter(([name]) => !shown.has(name));
  const message = [status, ...unplaced.map(([, sentence]) => sentence)].filter(Boolean).join(' ');
  return message ? <Banner role="alert" message={message} /> : null;
};

export default FormProblem;
