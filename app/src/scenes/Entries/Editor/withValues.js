import { useFormikContext } from 'formik';
import { memo } from 'react';
import { pick } from '../../../../../common/pick.js';

/** Gives a part of the editor some of the form's values and its `errors` as properties, so that a key in the text does not draw it again. */
export const withValues = (keys, Part) => {
  const SteadyPart = memo(Part);
  return (props) => {
    const { values, errors } = useFormikContext();
    return <SteadyPart {...props} {...pick(values, keys)} errors={errors} />;
  };
};
