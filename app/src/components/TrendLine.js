import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layOutTrend } from '../../../common/chart/geometry.js';
import { markerPath, perspectiveStyles } from '../../../common/chart/shapes.js';
import colors from '../utils/colors';

/** A small line through `points` (`{ at, value }`, oldest first) of one perspective, or nothing with fewer than two. */
const TrendLine = ({ points, tone = 'staff', width = 72, height = 36, withMarkers }) => {
  const trend = layOutTrend({ points, width, height, inset: withMarkers ? 6 : 3 });
  if (!trend) return null;
  const color = tone === 'client' ? colors.client : colors.accent;
  const marked = withMarkers ? trend.corners : trend.corners.slice(-1);
  const markers = marked.map((corner) => markerPath(perspectiveStyles[tone].shape, corner, withMarkers ? 5 : 2.5)).join('');
  return (
    <View role="img" accessible aria-label={`From ${points[0].value} to ${points[points.length - 1].value}`}>
      <Svg width={width} height={height} aria-hidden>
        <Path d={trend.path} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
        <Path d={markers} fill={color} />
      </Svg>
    </View>
  );
};

export default TrendLine;
