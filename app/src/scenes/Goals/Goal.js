import { mdiPencilOutline } from '@mdi/js';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { entryEntity } from '../../../../common/entities/entries.js';
import { goalEntity, ratingEntity } from '../../../../common/entities/goals.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import History from '../../components/History';
import Loaded from '../../components/Loaded';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { useContentStyle } from '../../components/useContentStyle';
import { cases } from '../../queries/cases';
import { entries, finalEntries } from '../../queries/entries';
import { goals, ratings } from '../../queries/goals';
import { useRights } from '../../services/signInState';
import EntryCard from '../Entries/EntryCard';
import { titleOf, useMayChange } from './planning';
import GoalPlan from './GoalPlan';
import RatingCard from './RatingCard';

const Ratings = ({ goal, theCase }) => (
  <PagedList
    query={ratings.usePages({ goalId: goal.id, newestFirst: true }, { caseId: goal.caseId })}
    renderRow={(rating) => <RatingCard rating={rating} theCase={theCase} />}
    empty={<Empty message="No ratings yet." hint="Rate the goal under Plan, or in an entry." />}
  />
);

const Entries = ({ goal }) => (
  <PagedList
    query={entries.usePages({ ...finalEntries, caseId: goal.caseId, goalId: goal.id, enteredInError: false })}
    renderRow={(entry) => <EntryCard entry={entry} inFile />}
    empty={<Empty message="No entries about this goal yet." hint="Link the goal when you write an entry." />}
  />
);

const Changes = ({ goal }) => (
  <ScrollView contentContainerStyle={useContentStyle()}>
    <History query={goals.useHistory(goal.id)} entity={goalEntity} />
  </ScrollView>
);

const parts = [
  { value: 'plan', label: 'Plan', right: goalEntity },
  { value: 'ratings', label: 'Ratings', right: ratingEntity, Part: Ratings },
  { value: 'entries', label: 'Entries', right: `${entryEntity.name}.goalIds`, Part: Entries },
  { value: 'history', label: 'History', right: goalEntity, Part: Changes },
];

const Goal = ({ route, navigation }) => {
  const rights = useRights();
  const query = goals.useOne(route.params.goalId);
  const goal = query.data;
  const theCase = cases.useOne(goal?.caseId).data ?? {};
  const mayEdit = useMayChange(theCase)(goalEntity) && can(rights, goalEntity, 'write');
  const contentStyle = useContentStyle();
  const [shown, setShown] = useState('plan');
  const { Part } = parts.find(({ value }) => value === shown);
  const edit = () => navigation.navigate('GoalForm', { caseId: goal.caseId, goalId: goal.id });

  return (
    <Screen
      title={titleOf(goal ?? {})}
      subtitle={theCase.clientName}
      scroll={false}
      actions={goal && mayEdit ? <Button iconOnly kind="header" icon={mdiPencilOutline} label="Edit goal" onPress={edit} /> : null}
      header={<PillTabs label="Parts of the goal" options={parts.filter(({ right }) => can(rights, right))} value={shown} onChange={setShown} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            {/* The plan stays mounted, so that a half-written note survives a look at the other parts. */}
            <ScrollView keyboardShouldPersistTaps="handled" style={Part && { display: 'none' }} contentContainerStyle={[contentStyle, { gap: 16 }]}>
              <GoalPlan goal={goal} theCase={theCase} />
            </ScrollView>
            {Part ? <Part goal={goal} theCase={theCase} /> : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default Goal;
