import { useState } from 'react';
import { ratingEntity } from '../../../../common/entities/goals.js';
import * as field from '../../../../common/fields.js';
import { canWrite } from '../../../../common/rights.js';
import Form from '../../components/forms/Form';
import { addRating } from '../../queries/goals';
import { toast } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import { newId } from '../../utils/newId';
import { instantOf, today } from '../../utils/time';

// The form asks for a day, where the server keeps an instant.
const day = field.date(ratingEntity.fields.at.label, { required: true });
const fields = { ...ratingEntity.fields, at: day };
const schema = ratingEntity.createSchema.extend({ at: day.schema.refine((date) => date <= today(), 'must not be in the future').optional() });

/** The form of a new rating, around RatingFields. */
const RatingForm = ({ goal, onSaved, children }) => {
  const rights = useRights();
  const [id] = useState(newId);
  const [initialValues] = useState(() => ({ value: null, note: '', perspective: 'staff', at: today() }));
  const toInput = (values) => ({
    id,
    goalId: goal.id,
    ...Object.fromEntries(Object.entries(values).filter(([key]) => canWrite(rights, ratingEntity, key))),
  });
  const save = async ({ at, ...rating }) => {
    // Either may be meant as now, in a form that stayed open over midnight.
    const isEarlier = at && ![initialValues.at, today()].includes(at);
    await addRating(isEarlier ? { ...rating, at: instantOf(at, '12:00') } : rating);
    toast(`Rated ${rating.value}.`);
    onSaved();
  };

  return (
    <Form entity={ratingEntity} fields={fields} schema={schema} initialValues={initialValues} toInput={toInput} onSubmit={save}>
      {children}
    </Form>
  );
};

export default RatingForm;
