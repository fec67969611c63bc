import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { nearestPoint } from '../../../../common/chart/geometry.js';
import { markerPath } from '../../../../common/chart/shapes.js';
import colors from '../../utils/colors';
import { fontFamily, radius } from '../../utils/theme';

const HOVER_REACH = 16;
const keySteps = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, PageDown: -10, PageUp: 10, Home: -Infinity, End: Infinity };
const labelProps = { fontFamily, fontSize: 12, fill: colors.muted };

const Axes = ({ chart: { plot, valueTicks, timeTicks } }) => (
  <>
    <Path d={valueTicks.map(({ y }) => `M${plot.left} ${y}H${plot.right}`).join('')} stroke={colors.line} />
    <Path d={timeTicks.map(({ x }) => `M${x} ${plot.bottom}v5`).join('')} stroke={colors.softBorder} />
    {valueTicks.map(({ value, y }) => (
      <SvgText key={value} x={plot.left - 8} y={y + 4} textAnchor="end" {...labelProps} children={String(value)} />
    ))}
    {timeTicks.map(({ at, labelX, label }) => (
      <SvgText key={at} x={labelX} y={plot.bottom + 21} textAnchor="middle" {...labelProps} children={label} />
    ))}
  </>
);

const Line = ({ line: { path, points, corners, isAveraged, color, shape, dash }, withDots }) => {
  const markers = (places, size) => places.map((place) => markerPath(shape, place, size));
  return (
    <>
      {isAveraged && withDots ? <Path d={markers(points, 1.3).join('')} fill={color} opacity={0.3} /> : null}
      <Path testID="chart-line" d={path} fill="none" stroke={color} strokeWidth={2.25} strokeLinejoin="round" strokeDasharray={dash ?? undefined} />
      {isAveraged ? (
        <Path
          d={markers(
            corners.filter((corner, index) => (corners.length - 1 - index) % 4 === 0),
            3.5
          ).join('')}
          fill={color}
        />
      ) : (
        markers(points, 4.5).map((marker, index) => <Path key={points[index].id} testID="chart-point" d={marker} fill={color} />)
      )}
    </>
  );
};

// Choosing a point redraws only its ring.
const Drawing = memo(({ chart }) => (
  <>
    <Axes chart={chart} />
    {chart.lines.map((line) => (
      <Line key={line.key} line={line} withDots={chart.lines.length <= 2} />
    ))}
  </>
));

const placeOf = ({ nativeEvent }) => ({ x: nativeEvent.locationX ?? nativeEvent.offsetX, y: nativeEvent.locationY ?? nativeEvent.offsetY });

/**
 * Draws a laid-out `chart`. To a keyboard and a screen reader it is a slider over the ratings: `selection` is the chosen
 * `point` with its `line`, its `index` among `count` and its `text`, and `onStep(by)` moves it.
 */
const LineChart = ({ chart, width, height, label, selection, onSelect, onStep }) => {
  const pointAt = (reach) => (event) => {
    const place = placeOf(event);
    const point = nearestPoint(chart, place);
    if (Math.hypot(point.x - place.x, point.y - place.y) <= reach) onSelect(point);
  };
  const onKeyDown = (event) => {
    if (!keySteps[event.key]) return;
    event.preventDefault();
    onStep(keySteps[event.key]);
  };

  return (
    <Pressable
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={selection.count}
      aria-valuenow={selection.index + 1}
      aria-valuetext={selection.text}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onPress={pointAt(Infinity)}
      onPointerMove={pointAt(HOVER_REACH)}
      onKeyDown={onKeyDown}
      style={{ borderRadius: radius.tag }}
    >
      <View style={{ pointerEvents: 'none' }} aria-hidden>
        <Svg width={width} height={height}>
          <Drawing chart={chart} />
          <Path d={markerPath(selection.line.shape, selection.point, 4.5)} fill={selection.line.color} />
          <Circle cx={selection.point.x} cy={selection.point.y} r={9} fill="none" stroke={colors.text} strokeWidth={1.5} />
        </Svg>
      </View>
    </Pressable>
  );
};

export default LineChart;
