import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { finalProblems } from '../../../../../common/entryRules.js';
import { firstValuesOf, openDraft } from '../../../queries/openDraft';
import { useFormAccess } from '../../../queries/useFormAccess';

/** The entry's form, and the draft that keeps it on the server. Submitting checks that it can be made final. `draft.change` edits it. */
export const useDraftForm = (start, onSubmit) => {
  const [initialValues] = useState(() => firstValuesOf(start));
  const form = useFormik({
    initialValues,
    validate: (values) => finalProblems({ ...draft.state.get().stored, ...values }, Date.now()) ?? {},
    validateOnChange: false,
    onSubmit: async () => onSubmit(),
  });
  const { setErrors } = form;
  const access = useFormAccess(form);
  const [draft] = useState(() => ({
    ...openDraft(start, access),
    change: (changes) => {
      access.adopt(changes);
      setErrors({});
    },
  }));

  const refused = draft.state.useValue(({ error }) => error?.fields);
  useEffect(() => {
    setErrors(refused ?? {});
  }, [refused, setErrors]);

  return { form, draft };
};
