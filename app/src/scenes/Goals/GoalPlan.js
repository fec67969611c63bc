import { formatDate } from '../../../../common/dates.js';
import { actionEntity, goalEntity, ratingEntity } from '../../../../common/entities/goals.js';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useRights } from '../../services/signInState';
import { dateOf, formatDay } from '../../utils/time';
import VoiceBox from '../Together/VoiceBox';
import ActionPlan from './ActionPlan';
import { clientOf, useMayChange } from './planning';
import GoalOutcome from './GoalOutcome';
import GoalTags from './GoalTags';
import QuickRating from './QuickRating';

const { fields } = goalEntity;
const FITS_IN_HEADER = 26;

const Fact = ({ label, text }) =>
  text ? (
    <Column gap={0}>
      <Text variant="small">{label}</Text>
      <Text selectable>{text}</Text>
    </Column>
  ) : null;

/** What the goal is, how it is going and what is to be done. */
const GoalPlan = ({ goal, theCase }) => {
  const rights = useRights();
  const may = useMayChange(theCase);
  const hasEnded = goal.status && goal.status !== 'active';
  const latest = goal.trend?.[goal.trend.length - 1];
  const lastRated =
    latest && `Latest: ${latest.value}${latest.perspective === 'client' ? ` by ${clientOf(theCase)}` : ''} · ${formatDay(dateOf(latest.at))}`;

  return (
    <>
      <Card>
        <GoalTags goal={goal} />
        <Fact label={fields.title.label} text={goal.title?.length > FITS_IN_HEADER && goal.title} />
        <Fact label={fields.indicator.label} text={goal.indicator} />
        <Fact label={fields.targetDate.label} text={goal.targetDate && formatDate(goal.targetDate)} />
        <Fact
          label={
            goal.statusChangedAt && hasEnded
              ? `${fields.status.choices[goal.status]} on ${formatDate(dateOf(goal.statusChangedAt))}`
              : fields.statusNote.label
          }
          text={goal.statusNote}
        />
        {goal.clientWording ? (
          <VoiceBox>
            <Text variant="small" bold color="clientDark" children={`In ${clientOf(theCase)}’s words`} />
            <Text selectable>{goal.clientWording}</Text>
          </VoiceBox>
        ) : null}
      </Card>
      {may(ratingEntity, 'value') && !hasEnded ? (
        <Section title="How is it going?" action={<Text variant="small">{lastRated}</Text>}>
          <QuickRating goal={goal} theCase={theCase} />
        </Section>
      ) : null}
      {can(rights, actionEntity) ? (
        <Section title="Actions">
          <ActionPlan place={{ goalId: goal.id }} theCase={theCase} addLabel="New action" emptyText="No open actions. What is the next step?" />
        </Section>
      ) : null}
      <GoalOutcome goal={goal} theCase={theCase} />
    </>
  );
};

export default GoalPlan;
