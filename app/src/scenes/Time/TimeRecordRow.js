import { useNavigation } from '@react-navigation/native';
import { timeRecordEntity } from '../../../../common/entities/calendar.js';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { formatTimes } from '../../utils/spans';
import { describeTotal, describeWork } from './describeTime';

const TimeRecordRow = ({ record }) => {
  const navigation = useNavigation();
  const { id, clientName, state } = record;
  return (
    <ListRow
      title={[formatTimes(record), clientName].filter(Boolean).join(' · ')}
      subtitle={describeWork(record)}
      right={
        <Column gap={2} style={{ alignItems: 'flex-end' }}>
          <Text bold>{describeTotal([record])}</Text>
          {state ? <Tag tone={state === 'open' ? 'grey' : 'green'} label={timeRecordEntity.fields.state.choices[state]} /> : null}
        </Column>
      }
      onPress={() => navigation.navigate('TimeRecordForm', { recordId: id })}
    />
  );
};

export default TimeRecordRow;
