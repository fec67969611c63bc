import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { levelsIn, useRightSubjects } from './rightSubjects';

const headings = { write: 'May read and write', read: 'May only read', none: 'Does not see' };

const labelsOf = (parts) => parts.map(({ label }) => label).join(', ');

/** How a subject is listed under a level: whole, with its exceptions, or by the fields that are the exception. */
const mentionAt = (level, rights, subject) => {
  const [common, ...exceptions] = levelsIn(rights, subject);
  if (common.level === level)
    return exceptions.length ? `${subject.label} (except ${labelsOf(exceptions.flatMap(({ parts }) => parts))})` : subject.label;
  const own = exceptions.find((exception) => exception.level === level);
  return own && `${subject.label}: ${labelsOf(own.parts)}`;
};

/** A map of rights in words. */
const RightsSummary = ({ rights }) => {
  const subjects = useRightSubjects();
  return (
    <Card style={{ gap: 12 }}>
      {Object.entries(headings).map(([level, heading]) => {
        const mentions = subjects.map((subject) => mentionAt(level, rights, subject)).filter(Boolean);
        return mentions.length ? (
          <Column key={level} gap={6} role="group" aria-label={heading}>
            <Text bold>{heading}</Text>
            <Row wrap gap={6}>
              {mentions.map((mention) => (
                <Tag key={mention} tone={level === 'none' ? 'grey' : 'green'} label={mention} />
              ))}
            </Row>
          </Column>
        ) : null;
      })}
    </Card>
  );
};

export default RightsSummary;
