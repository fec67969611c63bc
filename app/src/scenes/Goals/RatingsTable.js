import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../common/dates.js';
import { describeRater } from '../../../../common/goalProgress.js';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Loaded from '../../components/Loaded';
import Text from '../../components/Text';
import { ratings } from '../../queries/goals';
import colors from '../../utils/colors';
import { dateOf } from '../../utils/time';
import { clientOf } from './planning';

const Line = ({ role, cells }) => (
  <View role="row" style={styles.line}>
    {[styles.date, styles.value, styles.words].map((style, index) => (
      <View key={index} role={role} style={style} children={cells[index]} />
    ))}
  </View>
);

/** The chart's ratings as a table, newest first. `filter` narrows them, and `titleOfGoal(id)` is given where goals are compared. */
const RatingsTable = ({ theCase, filter, titleOfGoal }) => {
  const query = ratings.usePages({ caseId: theCase.id, withdrawn: false, newestFirst: true, ...filter });
  const cellsOf = (rating) => [
    <Text variant="small" color="text" children={formatDate(dateOf(rating.at))} />,
    <Text bold color={rating.perspective === 'client' ? 'clientDark' : 'text'} children={rating.value} />,
    <>
      {titleOfGoal ? <Text bold>{titleOfGoal(rating.goalId)}</Text> : null}
      {rating.note ? <Text selectable>{rating.note}</Text> : null}
      <Text variant="small">{describeRater(rating, clientOf(theCase))}</Text>
    </>,
  ];

  const renderTable = (rows) => (
    <>
      <View role="table" aria-label="Ratings">
        <Line
          role="columnheader"
          cells={['Date', 'Rating', 'Note'].map((title) => (
            <Text key={title} variant="small" bold children={title} />
          ))}
        />
        {rows.map((rating) => (
          <Line key={rating.id} role="cell" cells={cellsOf(rating)} />
        ))}
      </View>
      {query.hasMore ? <Button kind="text" label="Show earlier ratings" onPress={query.loadMore} /> : null}
    </>
  );

  return <Loaded query={query}>{(rows) => (rows.length ? renderTable(rows) : <Empty message="No ratings in this period." />)}</Loaded>;
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  date: { width: 86 },
  value: { width: 48 },
  words: { flex: 1 },
});

export default RatingsTable;
