import { mdiFlagOutline } from '@mdi/js';
import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Dialog from '../../components/Dialog';
import Checkbox from '../../components/inputs/Checkbox';
import { toggled } from '../../components/inputs/choosing';
import ScalePicker from '../../components/inputs/ScalePicker';
import TextInput from '../../components/inputs/TextInput';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useGoalsOfCase } from '../../queries/goals';
import { useRights } from '../../services/signInState';
import { isPursued, titleOf } from './planning';

/** Links an entry to goals, and with `canRate` rates them on the spot. */
const EntryGoals = ({ caseId, goalIds = [], goalRatings = [], onChange, canRate }) => {
  const rights = useRights();
  const [isOpen, setIsOpen] = useState(false);
  // Notes outlive their rating here, so that a slip on a tick box loses no words.
  const [setAside, setSetAside] = useState({});
  const ratingOf = (goal) => goalRatings.find(({ goalId }) => goalId === goal.id);
  const isLinked = (goal) => goalIds.includes(goal.id) || Boolean(canRate && ratingOf(goal));
  const offered = useGoalsOfCase(caseId).data?.filter((goal) => isPursued(goal) || isLinked(goal)) ?? [];
  if (!offered.length || !can(rights, 'entry.goalIds')) return null;

  const mayRate = canRate && can(rights, 'rating.value', 'write');
  const withRating = (goal, rating) => {
    if (!rating) setSetAside({ ...setAside, [goal.id]: ratingOf(goal)?.note ?? setAside[goal.id] });
    return [...goalRatings.filter(({ goalId }) => goalId !== goal.id), ...(rating ? [rating] : [])];
  };
  const link = (goal, linked) =>
    onChange({
      goalIds: linked === goalIds.includes(goal.id) ? goalIds : toggled(goalIds, goal.id),
      goalRatings: mayRate ? withRating(goal, null) : goalRatings,
    });
  const rate = (goal, changes) => {
    const rating = { goalId: goal.id, ...(setAside[goal.id] && { note: setAside[goal.id] }), ...ratingOf(goal), ...changes };
    onChange({ goalIds, goalRatings: withRating(goal, rating.value === null ? null : rating) });
  };

  const renderGoal = (goal) => {
    const rating = ratingOf(goal);
    return (
      <Column key={goal.id}>
        <Checkbox label={titleOf(goal)} value={isLinked(goal)} onChange={(linked) => link(goal, linked)} />
        {mayRate && isLinked(goal) ? (
          <ScalePicker
            clearable
            label={`Rating of ${titleOf(goal)}`}
            value={rating?.value}
            lowLabel={goal.scaleLow}
            highLabel={goal.scaleHigh}
            onChange={(value) => rate(goal, { value })}
          />
        ) : null}
        {mayRate && rating && can(rights, 'rating.note', 'write') ? (
          <TextInput
            label={`Note on ${titleOf(goal)}`}
            placeholder="Note on the rating"
            value={rating.note ?? ''}
            onChange={(note) => rate(goal, { note })}
          />
        ) : null}
      </Column>
    );
  };

  const summary = offered.filter(isLinked).map((goal) => (ratingOf(goal) ? `${titleOf(goal)} (${ratingOf(goal).value})` : titleOf(goal)));
  const close = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={mdiFlagOutline}
        title="Goals"
        value={summary.join(', ') || 'None'}
        onPress={can(rights, 'entry.goalIds', 'write') ? () => setIsOpen(true) : undefined}
      />
      {isOpen ? (
        <Dialog title="Goals in this entry" onClose={close} actions={<Button label="Done" onPress={close} />}>
          {mayRate ? <Text variant="small">Tick what the entry is about. Rating is optional, and counts once the entry is final.</Text> : null}
          {offered.map(renderGoal)}
        </Dialog>
      ) : null}
    </>
  );
};

export default EntryGoals;
