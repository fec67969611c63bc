import { useState } from 'react';
import { limits } from '../../../../common/limits.js';
import Column from '../../components/Column';
import Field from '../../components/forms/Field';
import Checkbox from '../../components/inputs/Checkbox';

/** It is typed once, and there is no mail to reset it by, so it can be checked. */
const NewPasswordField = ({ name }) => {
  const [isShown, setIsShown] = useState(false);
  return (
    <Column gap={0}>
      <Field
        name={name}
        submits
        secureTextEntry={!isShown}
        spellCheck={false}
        hint={`At least ${limits.shortestPassword} characters. A few words make a good one.`}
      />
      <Checkbox label="Show what I typed" value={isShown} onChange={setIsShown} />
    </Column>
  );
};

export default NewPasswordField;
