import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { ofPerspective } from '../../../../common/goalProgress.js';
import { countOf } from '../../../../common/text.js';
import Column from '../../components/Column';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import TrendLine from '../../components/TrendLine';
import { formatShortDate } from '../../utils/time';
import { titleOf } from './planning';
import GoalTags from './GoalTags';

/** A goal with its trend and latest rating, for a `<Card rows>`. The trend is the staff's, or else the client's. */
const GoalRow = ({ goal }) => {
  const navigation = useNavigation();
  const tone = goal.trend?.some(({ perspective }) => perspective === 'staff') ? 'staff' : 'client';
  const points = ofPerspective(goal.trend ?? [], tone);
  const latest = points[points.length - 1];
  const facts = [
    goal.targetDate && `Target ${formatShortDate(goal.targetDate)}`,
    goal.openActionCount && countOf(goal.openActionCount, 'open action'),
  ];

  return (
    <Line role="link" onPress={() => navigation.navigate('Goal', { goalId: goal.id })}>
      <Column grow gap={4}>
        <Column gap={0}>
          <Text bold>{titleOf(goal)}</Text>
          <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
        </Column>
        <GoalTags goal={goal} />
      </Column>
      <TrendLine points={points} tone={tone} width={64} />
      {latest ? (
        <Text variant="heading" color={tone === 'client' ? 'clientDark' : 'text'} style={{ flexShrink: 0, minWidth: 24, textAlign: 'right' }}>
          {latest.value}
        </Text>
      ) : null}
    </Line>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 14px 16px;
`;

export default GoalRow;
