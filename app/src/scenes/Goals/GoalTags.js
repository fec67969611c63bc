import { goalEntity } from '../../../../common/entities/goals.js';
import { daysUnrated, isPastTarget } from '../../../../common/goalProgress.js';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import { dateOf, today } from '../../utils/time';

/** How a goal ended, or why it needs attention. */
const GoalTags = ({ goal }) => {
  const unrated = daysUnrated(goal, today(), dateOf);
  const tags = [
    goal.status &&
      goal.status !== 'active' && { label: goalEntity.fields.status.choices[goal.status], tone: goal.status === 'reached' ? 'green' : 'grey' },
    isPastTarget(goal, today()) && { label: 'Past its target date', tone: 'red' },
    unrated && { label: `Not rated for ${unrated} days`, tone: 'grey' },
  ].filter(Boolean);
  if (!tags.length) return null;
  return (
    <Row wrap gap={6}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
};

export default GoalTags;
