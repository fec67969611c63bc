import { mdiPlus } from '@mdi/js';
import { useRef, useState } from 'react';
import { actionEntity } from '../../../../common/entities/goals.js';
import { isBlank } from '../../../../common/text.js';
import { validate } from '../../../../common/validation.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import CalendarInput from '../../components/inputs/CalendarInput';
import Labelled from '../../components/inputs/Labelled';
import TextInput from '../../components/inputs/TextInput';
import Row from '../../components/Row';
import { actions } from '../../queries/goals';
import { useIsOffline } from '../../services/connection';
import { useMe } from '../../services/signInState';
import { newId } from '../../utils/newId';
import { oneAtATime } from '../../utils/oneAtATime';
import { useMayChange } from './planning';
import ResponsibleInput from './ResponsibleInput';

const { fields, createSchema } = actionEntity;

/** Adds actions one after another: the line is free again at once, and who and by when stay as they were. */
const NewAction = ({ label, theCase, place }) => {
  const me = useMe();
  const may = useMayChange(theCase);
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [plan, setPlan] = useState({ responsible: 'staff', responsibleUserId: me.id, dueDate: null });
  const [isOpen, setIsOpen] = useState(false);
  const [problem, setProblem] = useState(null);
  const [inTurn] = useState(oneAtATime);
  const unansweredId = useRef(null);
  useLeaveGuard(!isBlank(text));
  if (!may(actionEntity, 'text')) return null;

  const add = () => {
    if (isBlank(text) || isOffline) return;
    const planned = Object.entries(plan).filter(([key]) => may(actionEntity, key));
    const { values, problems } = validate(
      createSchema,
      { id: unansweredId.current ?? newId(), ...place, text, ...Object.fromEntries(planned) },
      fields
    );
    setProblem(problems && Object.values(problems).join(' '));
    if (problems) return;
    unansweredId.current = null;
    setText('');
    inTurn(() => actions.create(values)).catch((error) => {
      unansweredId.current = values.id;
      setText((since) => [text, since].filter(Boolean).join('; '));
      setProblem(error.message);
    });
  };

  return (
    <Column>
      <Row>
        <TextInput
          label={label}
          placeholder={label}
          value={text}
          onChange={setText}
          onFocus={() => setIsOpen(true)}
          onSubmitEditing={add}
          submitBehavior="submit"
          blurOnSubmit={false}
          style={{ flex: 1, minWidth: 0 }}
        />
        <Button saves kind="outlined" icon={mdiPlus} label="Add" disabled={isBlank(text)} onPress={add} />
      </Row>
      {isOpen ? (
        <Row top>
          {may(actionEntity, 'responsible') ? (
            <Labelled grow label={fields.responsible.label}>
              <ResponsibleInput theCase={theCase} value={plan} onChange={(who) => setPlan({ ...plan, ...who })} />
            </Labelled>
          ) : null}
          {may(actionEntity, 'dueDate') ? (
            <Labelled grow label={fields.dueDate.label}>
              <CalendarInput clearable label={fields.dueDate.label} value={plan.dueDate} onChange={(dueDate) => setPlan({ ...plan, dueDate })} />
            </Labelled>
          ) : null}
        </Row>
      ) : null}
      {problem ? <Banner role="alert" message={problem} /> : null}
    </Column>
  );
};

export default NewAction;
