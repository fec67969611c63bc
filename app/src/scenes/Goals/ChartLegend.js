import Svg, { Path } from 'react-native-svg';
import { markerPath } from '../../../../common/chart/shapes.js';
import { formatChange, progressOf } from '../../../../common/goalProgress.js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { dateOf, formatShortDate } from '../../utils/time';

const Sample = ({ line: { color, shape, dash } }) => (
  <Svg width={36} height={14} style={{ flexShrink: 0 }} aria-hidden>
    <Path d="M0 7H36" stroke={color} strokeWidth={2.25} strokeDasharray={dash ?? undefined} />
    <Path d={markerPath(shape, { x: 18, y: 7 }, 4.5)} fill={color} />
  </Svg>
);

/** Each line with its change since its first rating. With `onOpen`, a line leads to its goal's own chart. */
const ChartLegend = ({ lines, onOpen }) => (
  <Card rows>
    {lines.map((line) => {
      const { first, latest, change } = progressOf(line.points);
      const since = formatShortDate(dateOf(first.at));
      return (
        <ListRow
          key={line.key}
          left={<Sample line={line} />}
          title={line.label}
          subtitle={change === null ? `${latest.value} on ${since}` : `From ${first.value} to ${latest.value} since ${since}`}
          right={
            change === null ? null : (
              <Tag label={formatChange(change)} tone={latest.perspective === 'client' ? 'client' : change > 0 ? 'green' : 'grey'} />
            )
          }
          onPress={onOpen && (() => onOpen(line.key))}
        />
      );
    })}
  </Card>
);

export default ChartLegend;
