import { mdiFlagCheckered } from '@mdi/js';
import { useState } from 'react';
import { goalEntity } from '../../../../common/entities/goals.js';
import * as field from '../../../../common/fields.js';
import { countOf } from '../../../../common/text.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormDialog from '../../components/forms/FormDialog';
import { saveChanges } from '../../components/forms/saveChanges';
import Row from '../../components/Row';
import { goals } from '../../queries/goals';
import { useMayChange } from './planning';

const outcomes = {
  reached: { title: 'Goal reached', saveLabel: 'Mark as reached', hint: 'What shows that it is reached?' },
  dropped: { title: 'Drop this goal', saveLabel: 'Drop goal', hint: 'Why is it no longer pursued?' },
};

const fields = { statusNote: field.text(goalEntity.fields.statusNote.label, { required: true }) };
const schema = goalEntity.patchSchema.pick({}).extend({ statusNote: fields.statusNote.schema });

/** Reaches, drops or reopens a goal. */
const GoalOutcome = ({ goal, theCase }) => {
  const may = useMayChange(theCase);
  const [status, setStatus] = useState(null);
  if (!may(goalEntity, 'status')) return null;

  const close = () => setStatus(null);
  const end = (outcome) => (may(goalEntity, 'statusNote') ? setStatus(outcome) : saveChanges(goals, goal, { status: outcome }));
  const save = (note) => saveChanges(goals, goal, { status, ...note }).then(close);

  return (
    <Row wrap>
      {goal.status === 'active' ? (
        <>
          <Button saves kind="outlined" icon={mdiFlagCheckered} label="Mark as reached" onPress={() => end('reached')} />
          <Button saves kind="text" label="Drop goal" onPress={() => end('dropped')} />
        </>
      ) : (
        <Button saves kind="outlined" label="Reopen goal" onPress={() => saveChanges(goals, goal, { status: 'active' })} />
      )}
      {status ? (
        <Form fields={fields} schema={schema} initialValues={{ statusNote: '' }} onSubmit={save}>
          <FormDialog title={outcomes[status].title} saveLabel={outcomes[status].saveLabel} onClose={close}>
            <Field name="statusNote" autoFocus hint={outcomes[status].hint} />
            {goal.openActionCount ? (
              <Banner tone="grey" message={`It has ${countOf(goal.openActionCount, 'open action')}, left for you to tick off or delete.`} />
            ) : null}
          </FormDialog>
        </Form>
      ) : null}
    </Row>
  );
};

export default GoalOutcome;
