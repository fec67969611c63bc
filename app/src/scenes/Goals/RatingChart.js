import { mdiChartLine, mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useMemo, useState } from 'react';
import { AVERAGED_LINE, layOutChart, TOO_FEW_RATINGS } from '../../../../common/chart/geometry.js';
import { formatDate, MINUTE } from '../../../../common/dates.js';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Text from '../../components/Text';
import { ratings } from '../../queries/goals';
import { dateOf } from '../../utils/time';
import { useDebounced } from '../../utils/useDebounced';
import ChartLegend from './ChartLegend';
import LineChart from './LineChart';
import RatingCard from './RatingCard';

const offsetAt = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE;

const heightFor = (width) => Math.round(Math.min(340, Math.max(230, width * 0.45)));

/** The chart of `series`, the rating that is chosen on it (at first the latest) and the legend. `onOpen(goalId)` makes it a comparison. */
const RatingChart = ({ series, width, label, theCase, emptyHint, onOpen }) => {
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
  const lineLabel = chart.lines.find(({ points }) => points.includes(point)).label;
  const text = `${point.value} on ${formatDate(dateOf(point.at))}, ${lineLabel}`;
  const controls = (
    <>
      <Button iconOnly kind="text" icon={mdiChevronLeft} label="Earlier rating" disabled={index === 0} onPress={() => step(-1)} />
      <Button iconOnly kind="text" icon={mdiChevronRight} label="Later rating" disabled={index === inTime.length - 1} onPress={() => step(1)} />
    </>
  );

  return (
    <>
      <LineChart
        chart={chart}
        width={width}
        height={height}
        label={label}
        selection={{ point, index, count: inTime.length, text }}
        onSelect={({ id }) => setChosenId(id)}
        onStep={step}
      />
      {chart.lines.some(({ isAveraged }) => isAveraged) ? <Text variant="small">{AVERAGED_LINE}</Text> : null}
      <RatingCard
        role="group"
        aria-label="Chosen rating"
        rating={details?.id === point.id ? details : { ...point, enteredByClient: true }}
        about={onOpen && lineLabel}
        theCase={theCase}
        controls={controls}
      />
      <ChartLegend lines={[...chart.lines].reverse()} onOpen={onOpen} />
    </>
  );
};

export default RatingChart;
