import { mdiChartLine, mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AVERAGED_LINE, layOutChart, TOO_FEW_RATINGS } from '../../../../common/chart/geometry.js';
import { formatDate, MINUTE } from '../../../../common/dates.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Empty from '../../components/Empty';
import Text from '../../components/Text';
import { ratings } from '../../queries/goals';
import { dateOf } from '../../utils/time';
import { useDebounced } from '../../utils/useDebounced';
import ChartLegend from './ChartLegend';
import LineChart from './LineChart';
import RatingCard from './RatingCard';

const SIDE_FROM = 960;
const SIDE_WIDTH = 350;
const SIDE_GAP = 28;

const offsetAt = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE;

const heightFor = (width) => Math.round(Math.min(400, Math.max(230, width * 0.5)));

/** The chart of `series`, the rating that is chosen on it (at first the latest) and the legend. `onOpen(goalId)` makes it a comparison. */
const RatingChart = ({ series, width: fullWidth, label, theCase, emptyHint, onOpen }) => {
  const hasSide = fullWidth >= SIDE_FROM;
  const width = hasSide ? fullWidth - SIDE_WIDTH - SIDE_GAP : fullWidth;
  const height = heightFor(width);
  // The first series is drawn last, so that it lies on top.
  const chart = useMemo(() => layOutChart({ series: [...series].reverse(), width, height, offsetAt }), [series, width, height]);
  const inTime = useMemo(() => chart?.lines.flatMap(({ points }) => points).sort((a, b) => a.at - b.at) ?? [], [chart]);
  const [chosenId, setChosenId] = useState(null);
  const found = inTime.findIndex(({ id }) => id === chosenId);
  const index = found < 0 ? inTime.length - 1 : found;
  const point = inTime[index];
  const details = ratings.useOne(useDebounced(point?.id, 40), { caseId: theCase.id }).data;
  if (!chart) return <Empty icon={mdiChartLine} message={TOO_FEW_RATINGS} hint={emptyHint} />;

  const step = (by) => setChosenId(inTime[Math.min(inTime.length - 1, Math.max(0, index + by))].id);
  const line = chart.lines.find(({ points }) => points.includes(point));
  const text = `${point.value} on ${formatDate(dateOf(point.at))}, ${line.label}`;
  const controls = (
    <>
      <Button iconOnly kind="text" icon={mdiChevronLeft} label="Earlier rating" disabled={index === 0} onPress={() => step(-1)} />
      <Button iconOnly kind="text" icon={mdiChevronRight} label="Later rating" disabled={index === inTime.length - 1} onPress={() => step(1)} />
    </>
  );

  const legend = <ChartLegend lines={[...chart.lines].reverse()} onOpen={onOpen} />;

  return (
    <View style={hasSide ? { flexDirection: 'row', gap: SIDE_GAP, marginTop: 6 } : { gap: 10 }}>
      <Column gap={10} grow={hasSide}>
        <LineChart
          chart={chart}
          width={width}
          height={height}
          label={label}
          selection={{ point, line, index, count: inTime.length, text }}
          onSelect={({ id }) => setChosenId(id)}
          onStep={step}
        />
        {onOpen ? null : legend}
        {chart.lines.some(({ isAveraged }) => isAveraged) ? <Text variant="small">{AVERAGED_LINE}</Text> : null}
      </Column>
      <Column gap={10} style={hasSide && { width: SIDE_WIDTH }}>
        {/* Until the rating has been read, the card claims nobody as having noted it. */}
        <RatingCard
          role="group"
          aria-label="Chosen rating"
          rating={details?.id === point.id ? details : { ...point, enteredByClient: true }}
          about={onOpen && line.label}
          theCase={theCase}
          controls={controls}
        />
        {onOpen ? legend : null}
      </Column>
    </View>
  );
};

export default RatingChart;
