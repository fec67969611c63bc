import { mdiChartLine, mdiTable } from '@mdi/js';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { addDays } from '../../../../common/dates.js';
import { ofPerspective, perspectives } from '../../../../common/goalProgress.js';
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

const MOST_WIDTH = 1160;
const ONE_ROW_FROM = 740;
const periods = [
  { value: 0, label: 'All' },
  { value: 365, label: '1 year' },
  { value: 92, label: '3 months' },
  { value: 31, label: '1 month' },
];

const firstView = (points) => {
  if (new Set(points.map(({ goalId }) => goalId)).size === 1) return points[0].goalId;
  return ofPerspective(points, 'staff').length < 2 && ofPerspective(points, 'client').length > 1 ? 'client' : 'staff';
};

// A comparison shows one perspective at a time, since a line through both would be nobody's view.
const viewsOf = (goals, points, client) => {
  const comparisons = ofPerspective(points, 'client').length
    ? [
        { value: 'staff', label: 'All goals, rated by staff' },
        { value: 'client', label: `All goals, rated by ${client}` },
      ]
    : [{ value: 'staff', label: 'All goals' }];
  return [...comparisons, ...goals.map((goal) => ({ value: goal.id, label: titleOf(goal) }))];
};

/** The `view` is a goal's id, or the perspective in which all goals are compared. */
const Developments = ({ theCase, goals, points, width }) => {
  const [chosenView, setView] = useState();
  const [days, setDays] = useState(0);
  const [asTable, setAsTable] = useState(false);

  const client = clientOf(theCase);
  const views = viewsOf(goals, points, client);
  const labelOf = (value) => views.find((option) => option.value === value)?.label;
  const view = labelOf(chosenView) ? chosenView : firstView(points);
  const isComparison = perspectives.includes(view);
  const from = days ? instantOf(addDays(today(), -days)) : undefined;
  const series = useMemo(() => {
    const shown = points.filter(({ at, perspective, goalId }) => (!from || at >= from) && (perspective === view || goalId === view));
    return isComparison ? seriesByGoal(shown, goals) : seriesByPerspective(shown, client);
  }, [points, goals, from, isComparison, view, client]);

  const isRoomy = width >= ONE_ROW_FROM;
  const periodTabs = <PillTabs onSheet fill label="Period" options={periods} value={days} onChange={setDays} />;
  const toolbar = (
    <>
      <Row gap={10}>
        <Column grow>
          <Picker label="Goal" options={views} value={view} onChange={setView} />
        </Column>
        {isRoomy ? periodTabs : null}
        <Button
          iconOnly={!isRoomy}
          kind="outlined"
          icon={asTable ? mdiChartLine : mdiTable}
          label={asTable ? 'Show as chart' : 'Show as table'}
          onPress={() => setAsTable(!asTable)}
        />
      </Row>
      {isRoomy ? null : periodTabs}
    </>
  );

  return (
    <>
      {points.length ? toolbar : null}
      {asTable ? (
        <RatingsTable theCase={theCase} filter={{ from, [isComparison ? 'perspective' : 'goalId']: view }} titleOfGoal={isComparison && labelOf} />
      ) : (
        <RatingChart
          series={series}
          width={width}
          label={`Ratings: ${labelOf(view)}`}
          theCase={theCase}
          emptyHint={days ? 'Choose a longer period.' : 'A line appears with the second rating. Add ratings under Goals.'}
          onOpen={isComparison ? setView : undefined}
        />
      )}
      <ReviewButton theCase={theCase} style={isRoomy && { alignSelf: 'flex-start' }} />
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
    <ScrollView contentContainerStyle={useContentStyle(MOST_WIDTH)}>
      <Column testID="developments" gap={10} onLayout={measure}>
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
