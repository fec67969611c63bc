import Svg, { Path } from 'react-native-svg';
import { markerPath } from '../../../../common/chart/shapes.js';
import { formatChange, progressOf } from '../../../../common/goalProgress.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { dateOf, formatShortDate } from '../../utils/time';

const Sample = ({ line: { color, shape, dash } }) => (
  <Svg width={36} height={14} style={{ flexShrink: 0 }} aria-hidden>
    <Path d="M0 7H36" stroke={color} strokeWidth={2.25} strokeDasharray={dash ?? undefined} />
    <Path d={markerPath(shape, { x: 18, y: 7 }, 4.5)} fill={color} />
  </Svg>
);

const dayOf = ({ at }) => formatShortDate(dateOf(at));

const toneOf = ({ latest, change }) => (latest.perspective === 'client' ? 'client' : change > 0 ? 'green' : 'grey');

const Key = ({ line }) => {
  const progress = progressOf(line.points);
  return (
    <Row gap={6}>
      <Sample line={line} />
      <Text variant="small" bold color="text" children={line.label} />
      {progress.change === null ? null : <Tag label={`${formatChange(progress.change)} since ${dayOf(progress.first)}`} tone={toneOf(progress)} />}
    </Row>
  );
};

const GoalKey = ({ line, onOpen }) => {
  const progress = progressOf(line.points);
  const { first, latest, change } = progress;
  return (
    <ListRow
      left={<Sample line={line} />}
      title={line.label}
      subtitle={change === null ? `${latest.value} on ${dayOf(latest)}` : `From ${first.value} to ${latest.value} since ${dayOf(first)}`}
      right={change === null ? null : <Tag label={formatChange(change)} tone={toneOf(progress)} />}
      onPress={() => onOpen(line.key)}
    />
  );
};

/** Each line with its change since its first rating. With `onOpen` the lines are goals, and each leads to its own chart. */
const ChartLegend = ({ lines, onOpen }) =>
  onOpen ? (
    <Card rows>
      {lines.map((line) => (
        <GoalKey key={line.key} line={line} onOpen={onOpen} />
      ))}
    </Card>
  ) : (
    <Row wrap gap={6} style={{ columnGap: 20, paddingHorizontal: 4 }}>
      {lines.map((line) => (
        <Key key={line.key} line={line} />
      ))}
    </Row>
  );

export default ChartLegend;
