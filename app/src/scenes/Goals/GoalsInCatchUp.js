import Card from '../../components/Card';
import Section from '../../components/Section';
import { useCurrentActions, useGoalsOfCase } from '../../queries/goals';
import ActionRow from './ActionRow';
import { isPursued } from './planning';
import GoalRow from './GoalRow';

const GoalsInCatchUp = ({ theCase }) => {
  const pursued = useGoalsOfCase(theCase.id).data?.filter(isPursued) ?? [];
  const current = useCurrentActions(theCase.id).data ?? [];
  return (
    <>
      {pursued.length ? (
        <Section title="Goals">
          {pursued.map((goal) => (
            <Card rows key={goal.id}>
              <GoalRow goal={goal} />
            </Card>
          ))}
        </Section>
      ) : null}
      {current.length ? (
        <Section title="Open agreements">
          <Card rows style={{ paddingVertical: 4 }}>
            {current.map((action) => (
              <ActionRow key={action.id} action={action} theCase={theCase} />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
};

export default GoalsInCatchUp;
