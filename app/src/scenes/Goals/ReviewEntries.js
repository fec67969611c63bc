import { addDays, formatDate } from '../../../../common/dates.js';
import { can } from '../../../../common/rights.js';
import * as schemas from '../../../../common/schemas.js';
import { shortened } from '../../../../common/text.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Checkbox from '../../components/inputs/Checkbox';
import { toggled } from '../../components/inputs/choosing';
import Loaded from '../../components/Loaded';
import Text from '../../components/Text';
import { entries, finalEntries } from '../../queries/entries';
import { useGoalsOfCase } from '../../queries/goals';
import { useRights } from '../../services/signInState';
import { dateOf, instantOf } from '../../utils/time';
import { titleOf } from './planning';

const EXCERPT_LENGTH = 160;

const excerptOf = (entry) => shortened(entry.text || entry.form?.name || '', EXCERPT_LENGTH);

const labelOf = ({ occurredAt, authorName }) => [occurredAt && formatDate(dateOf(occurredAt)), authorName].filter(Boolean).join(' · ') || 'Entry';

const GoalEntries = ({ goal, filter, value, onChange, disabled }) => {
  const query = entries.usePages({ ...finalEntries, ...filter, goalId: goal.id }, { keepPrevious: true });
  const renderEntry = (entry) => (
    <Checkbox
      key={entry.id}
      label={labelOf(entry)}
      detail={excerptOf(entry)}
      value={value.includes(entry.id)}
      onChange={() => onChange(toggled(value, entry.id))}
      disabled={disabled}
    />
  );
  const offered = query.data?.filter(({ writtenTogether }) => !writtenTogether);
  return (
    <Card role="group" aria-label={titleOf(goal)} style={{ gap: 2 }}>
      <Text bold>{titleOf(goal)}</Text>
      <Loaded query={query}>
        {() => (offered.length ? offered.map(renderEntry) : <Text variant="small">No entries to pick in this period.</Text>)}
      </Loaded>
      {query.hasMore ? <Button small kind="text" label="Show earlier entries" onPress={query.loadMore} /> : null}
    </Card>
  );
};

/** Picks a report's entries among those that are linked to a goal in its period. */
const ReviewEntries = ({ caseId, periodFrom, periodTo, ...control }) => {
  const rights = useRights();
  const goals = useGoalsOfCase(caseId).data ?? [];
  if (!goals.length || !can(rights, 'entry.goalIds')) return <Text color="muted">Entries that are linked to a goal can be picked here.</Text>;
  if (![periodFrom, periodTo].every((date) => schemas.date.safeParse(date).success)) return <Text color="muted">Choose the period first.</Text>;

  const filter = {
    caseId,
    enteredInError: false,
    ...(can(rights, 'entry.notForClient') && { notForClient: false }),
    ...(can(rights, 'entry.occurredAt') && { from: instantOf(periodFrom), to: instantOf(addDays(periodTo, 1)) }),
  };
  return (
    <Column>
      {goals.map((goal) => (
        <GoalEntries key={goal.id} goal={goal} filter={filter} {...control} />
      ))}
    </Column>
  );
};

export default ReviewEntries;
