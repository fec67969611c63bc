import { mdiArrowRight, mdiPencilOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { actionEntity } from '../../../../common/entities/goals.js';
import { isOverdue, responsibleOf } from '../../../../common/goalProgress.js';
import Button from '../../components/Button';
import Checkbox from '../../components/inputs/Checkbox';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import { actions } from '../../queries/goals';
import { useAction } from '../../queries/useAction';
import { useIsOffline } from '../../services/connection';
import { dateOf, formatDay, today } from '../../utils/time';
import { clientOf, useMayChange } from './planning';

const dayInSentence = (date) => formatDay(date).replace(/^(To|Yes)/, (start) => start.toLowerCase());

const describe = (action, whose) => {
  const done = action.done && `Done ${dayInSentence(dateOf(action.doneAt))}, ticked off by ${action.doneByName}`;
  const due = action.dueDate && `Due ${dayInSentence(action.dueDate)}`;
  return [whose, done || due, action.agreedTogether && 'Agreed together'].filter(Boolean).join(' · ');
};

/** An action that is ticked off in place. Without `theCase` it is in a list across cases, and names and opens its case. */
const ActionRow = ({ action, theCase, onEdit }) => {
  const navigation = useNavigation();
  const may = useMayChange(theCase);
  const isOffline = useIsOffline();
  // The answer to a tick comes before the list has been read again.
  const [ticked, setTicked] = useState(null);
  const shown = ticked?.id === action.id && ticked.version > action.version ? ticked : action;
  const [tick] = useAction(async (done) => setTicked(await actions.patch(shown, { done })));
  const text = shown.text ?? 'Action';
  const open = () =>
    action.goalId ? navigation.navigate('Goal', { goalId: action.goalId }) : navigation.navigate('Agreements', { caseId: action.caseId });

  return (
    <Row gap={0} style={{ paddingLeft: 12, paddingRight: theCase && !onEdit ? 12 : 4 }}>
      <Checkbox
        label={text}
        detail={describe(shown, theCase ? responsibleOf(shown, clientOf(theCase)) : shown.clientName)}
        value={shown.done}
        onChange={tick}
        disabled={isOffline || !may(actionEntity, 'done')}
        right={isOverdue(shown, today()) ? <Tag tone="red" label="Overdue" /> : null}
        style={{ flex: 1, paddingVertical: 8 }}
      />
      {onEdit ? <Button iconOnly kind="text" icon={mdiPencilOutline} label={`Edit “${text}”`} onPress={() => onEdit(shown)} /> : null}
      {theCase ? null : <Button iconOnly kind="text" icon={mdiArrowRight} label={`Open “${text}”`} onPress={open} />}
    </Row>
  );
};

export default ActionRow;
