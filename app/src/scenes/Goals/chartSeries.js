import { comparisonStyle, perspectiveStyles } from '../../../../common/chart/shapes.js';
import { ofPerspective } from '../../../../common/goalProgress.js';
import colors, { seriesColors } from '../../utils/colors';
import { titleOf } from './planning';

/** One goal: a line for the staff and one for the client. */
export const seriesByPerspective = (points, client) =>
  [
    { key: 'staff', label: 'Staff', color: colors.accent },
    { key: 'client', label: client, color: colors.client },
  ].map((line) => ({ ...line, ...perspectiveStyles[line.key], points: ofPerspective(points, line.key) }));

/** One perspective: a line for each goal. */
export const seriesByGoal = (points, goals) =>
  goals.map((goal, index) => ({
    key: goal.id,
    label: titleOf(goal),
    color: seriesColors[index % seriesColors.length],
    ...comparisonStyle(index),
    points: points.filter(({ goalId }) => goalId === goal.id),
  }));
