import { mdiFlagOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { actionEntity, goalEntity, ratingEntity } from '../../../../common/entities/goals.js';
import { can } from '../../../../common/rights.js';
import AddButton from '../../components/AddButton';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import FormDialog from '../../components/forms/FormDialog';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useContentStyle } from '../../components/useContentStyle';
import { useCurrentActions, useGoalsOfCase } from '../../queries/goals';
import { useRights } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import ActionRow from './ActionRow';
import { isPursued, titleOf, useMayChange } from './planning';
import GoalRow from './GoalRow';
import OrderDialog from './OrderDialog';
import RatingFields from './RatingFields';
import RatingForm from './RatingForm';
import ReviewButton from './ReviewButton';

const CaseGoals = ({ theCase }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const isWide = useIsWide();
  const may = useMayChange(theCase);
  const query = useGoalsOfCase(theCase.id);
  const currentActions = useCurrentActions(theCase.id).data ?? [];
  const [rated, setRated] = useState(null);
  const [isOrdering, setIsOrdering] = useState(false);

  const pursued = query.data?.filter(isPursued) ?? [];
  const ended = query.data?.filter((goal) => !isPursued(goal)) ?? [];
  const mayAdd = may(goalEntity, 'title', 'indicator', 'targetDate');
  const add = { label: 'New goal', onPress: () => navigation.navigate('GoalForm', { caseId: theCase.id }) };

  const actionRows = (goalId) =>
    currentActions.filter((action) => action.goalId === goalId).map((action) => <ActionRow key={action.id} action={action} theCase={theCase} />);
  const agreements = actionRows(null);

  const renderGoal = (goal) => (
    <Card rows key={goal.id}>
      <GoalRow goal={goal} />
      {actionRows(goal.id)}
      {isPursued(goal) && may(ratingEntity, 'value') ? (
        <Row spread style={{ paddingHorizontal: 8, paddingBottom: 2 }}>
          <Button
            small
            kind="text"
            label="Plan actions"
            aria-label={`Plan actions for ${titleOf(goal)}`}
            onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
          />
          <Button small kind="text" label="Rate" aria-label={`Rate ${titleOf(goal)}`} onPress={() => setRated(goal)} />
        </Row>
      ) : null}
    </Card>
  );

  const renderAll = () => (
    <>
      {pursued.length ? (
        <Section
          title="Active goals"
          action={
            pursued.length > 1 && may(goalEntity, 'position') && <Button small kind="text" label="Put in order" onPress={() => setIsOrdering(true)} />
          }
        >
          {pursued.map(renderGoal)}
        </Section>
      ) : (
        <Empty
          icon={mdiFlagOutline}
          message={ended.length ? 'No active goals.' : 'No goals yet.'}
          hint={mayAdd && 'Agree on what should be different, and add it as a goal.'}
        >
          {mayAdd && !isWide ? <Button kind="outlined" label="Set a goal" onPress={add.onPress} /> : null}
        </Empty>
      )}
      {can(rights, actionEntity) ? (
        <Section
          title="Agreements"
          action={
            <Button
              small
              kind="text"
              label={may(actionEntity, 'text') ? 'Add or change' : 'Show all'}
              onPress={() => navigation.navigate('Agreements', { caseId: theCase.id })}
            />
          }
        >
          {agreements.length ? <Card rows children={agreements} /> : <Text color="muted">Nothing is open besides the goals’ actions.</Text>}
        </Section>
      ) : null}
      {ended.length ? <Section title="Reached or dropped">{ended.map(renderGoal)}</Section> : null}
      {isWide ? null : <ReviewButton theCase={theCase} />}
    </>
  );

  return (
    <>
      <ScrollView contentContainerStyle={[useContentStyle(), { gap: 16 }]}>
        {isWide ? (
          <Row>
            {mayAdd ? <Button icon={mdiPlus} {...add} /> : null}
            <ReviewButton theCase={theCase} />
          </Row>
        ) : null}
        <Loaded query={query}>{renderAll}</Loaded>
      </ScrollView>
      {mayAdd && !isWide ? <AddButton {...add} /> : null}
      {isOrdering ? <OrderDialog caseId={theCase.id} goals={pursued} onClose={() => setIsOrdering(false)} /> : null}
      {rated ? (
        <RatingForm goal={rated} onSaved={() => setRated(null)}>
          <FormDialog title={titleOf(rated)} saveLabel="Save rating" onClose={() => setRated(null)}>
            <RatingFields goal={rated} theCase={theCase} />
          </FormDialog>
        </RatingForm>
      ) : null}
    </>
  );
};

export default CaseGoals;
