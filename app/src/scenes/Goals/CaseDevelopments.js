import { mdiChartLine, mdiTable } from '@mdi/js';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { addDays } from '../../../../common/dates.js';
import { ofPerspective } from '../../../../common/goalProgress.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Picker from '../../components/inputs/Picker';
import Loaded from '../../components/Loaded';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import { useContentStyle } from '../../components/useContentStyle';
import { goals as goalRecords, useChartPoints } from '../../queries/goals';
import { instantOf, today } from '../../utils/time';
import { clientOf, titleOf } from './planning';
import { seriesByGoal, seriesByPerspective } from './chartSeries';
import RatingChart from './RatingChart';
import RatingsTable from './RatingsTable';
import ReviewButton from './ReviewButton';

const ALL_GOALS = 'all';
const periods = [
  { value: 0, label: 'All' },
  { value: 365, label: '1 year' },
  { value: 92, label: '3 months' },
  { value: 31, label: '1 month' },
];

// A comparison shows one perspective at a time, since a line through both would be nobody's view.
const firstPerspective = (points) => (ofPerspective(points, 'staff').length < 2 && ofPerspective(points, 'client').length > 1 ? 'client' : 'staff');

const Developments = ({ theCase, goals, points, width }) => {
  const [choices, setChoices] = useState({ days: 0, asTable: false });
  const choose = (key) => (value) => setChoices({ ...choices, [key]: value });

  const ratedIds = new Set(points.map((point) => point.goalId));
  const { days, asTable, view = ratedIds.size === 1 ? points[0].goalId : ALL_GOALS, perspective = firstPerspective(points) } = choices;
  const isComparison = view === ALL_GOALS;
  const from = days ? instantOf(addDays(today(), -days)) : undefined;
  const client = clientOf(theCase);
  const series = useMemo(() => {
    const shown = points.filter((point) => !(point.at < from) && (isComparison ? point.perspective === perspective : point.goalId === view));
    return isComparison ? seriesByGoal(shown, goals) : seriesByPerspective(shown, client);
  }, [points, goals, from, isComparison, perspective, view, client]);

  const views = [{ value: ALL_GOALS, label: 'All goals' }, ...goals.map((goal) => ({ value: goal.id, label: titleOf(goal) }))];
  const labelOf = (value) => views.find((option) => option.value === value)?.label;
  const voices = [
    { value: 'staff', label: 'Staff' },
    { value: 'client', label: client },
  ];

  return (
    <>
      {points.length ? (
        <>
          <Row>
            <Column grow>
              <Picker label="Goal" options={views} value={view} onChange={choose('view')} />
            </Column>
            <Button
              iconOnly={width < 500}
              kind="outlined"
              icon={asTable ? mdiChartLine : mdiTable}
              label={asTable ? 'Show as chart' : 'Show as table'}
              onPress={() => choose('asTable')(!asTable)}
            />
          </Row>
          <Row wrap spread>
            <PillTabs onSheet label="Period" options={periods} value={days} onChange={choose('days')} />
            {isComparison && points.some((point) => point.perspective === 'client') ? (
              <PillTabs onSheet label="Whose ratings" options={voices} value={perspective} onChange={choose('perspective')} />
            ) : null}
          </Row>
        </>
      ) : null}
      {asTable ? (
        <RatingsTable
          theCase={theCase}
          filter={isComparison ? { from, perspective } : { from, goalId: view }}
          titleOfGoal={isComparison && labelOf}
        />
      ) : (
        <RatingChart
          series={series}
          width={width}
          label={`Ratings: ${labelOf(view)}`}
          theCase={theCase}
          emptyHint={days ? 'Choose a longer period.' : 'A line appears with the second rating. Add ratings under Goals.'}
          onOpen={isComparison ? choose('view') : undefined}
        />
      )}
      <ReviewButton theCase={theCase} />
    </>
  );
};

const CaseDevelopments = ({ theCase }) => {
  const goalsQuery = goalRecords.useAll({ caseId: theCase.id });
  const pointsQuery = useChartPoints(theCase.id);
  const [width, setWidth] = useState(0);
  // A covered screen reports no width.
  const measure = ({ nativeEvent: { layout } }) => layout.width && setWidth(Math.floor(layout.width));
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      <Column gap={10} onLayout={measure}>
        <Loaded query={pointsQuery}>
          {(points) => (
            <Loaded query={goalsQuery}>
              {(goals) => (width ? <Developments theCase={theCase} goals={goals} points={points} width={width} /> : null)}
            </Loaded>
          )}
        </Loaded>
      </Column>
    </ScrollView>
  );
};

export default CaseDevelopments;
