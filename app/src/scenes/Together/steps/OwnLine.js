import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { layOutTrend } from '../../../../../common/chart/geometry.js';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import colors from '../../../utils/colors';
import { fontFamily } from '../../../utils/theme';
import { dateOf, formatShortDate } from '../../../utils/time';
import BigText from '../BigText';
import { useTextScale } from '../textScale';

const dayOf = ({ at }) => (at ? formatShortDate(dateOf(at)) : 'Today');

/** The client's own ratings of a goal, up to today's `value`. They stand evenly apart, so that each number can be read. */
const OwnLine = ({ earlier, value }) => {
  const [width, setWidth] = useState(0);
  // Larger still, a phone would have room for only two numbers.
  const radius = 15 * useTextScale(width > 500 ? 2 : 1.3);
  const height = 110 + 3 * radius;
  const shown = [...earlier, { value }].slice(-Math.max(2, Math.floor(width / (radius * 2.3))));
  const line = layOutTrend({ points: shown.map((point, at) => ({ ...point, at })), width, height, inset: radius + 2 });

  return (
    <Card outlined aria-live="polite">
      <BigText variant="heading" role="heading" aria-level={2}>
        Your line so far
      </BigText>
      <BigText size={17}>
        {line ? `Last time you said ${earlier.at(-1).value}. Today you say ${value}.` : 'This is your first number. Next time it becomes a line.'}
      </BigText>
      {line ? (
        <>
          <View
            accessible
            role="img"
            aria-label={shown.map((point) => `${dayOf(point)}: ${point.value}`).join(', ')}
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <Svg width={width} height={height}>
              {[radius + 2, height - radius - 2].map((y) => (
                <Path key={y} d={`M0 ${y}H${width}`} stroke={colors.line} />
              ))}
              <Path d={line.path} fill="none" stroke={colors.client} strokeWidth={3} />
              {line.corners.map(({ x, y }, index) => {
                const isToday = !shown[index].at;
                return (
                  <G key={index} x={x} y={y}>
                    <Circle r={radius} fill={colors[isToday ? 'clientDark' : 'clientTint']} stroke={colors.clientDark} strokeWidth={2} />
                    <SvgText
                      y={radius * 0.37}
                      textAnchor="middle"
                      fontFamily={fontFamily}
                      fontSize={radius * 1.05}
                      fontWeight="700"
                      fill={colors[isToday ? 'sheet' : 'text']}
                    >
                      {String(shown[index].value)}
                    </SvgText>
                  </G>
                );
              })}
            </Svg>
          </View>
          <Row spread aria-hidden>
            <BigText size={15} color="muted" children={dayOf(shown[0])} />
            <BigText size={15} color="muted" children="Today" />
          </Row>
        </>
      ) : null}
    </Card>
  );
};

export default OwnLine;
