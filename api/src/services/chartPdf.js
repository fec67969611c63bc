import { AVERAGED_LINE, layOutChart, TOO_FEW_RATINGS } from '../../../common/chart/geometry.js';
import { linePath, markerPath, perspectiveStyles } from '../../../common/chart/shapes.js';
import { MINUTE } from '../../../common/dates.js';
import { ratingEntity } from '../../../common/entities/goals.js';
import { ofPerspective } from '../../../common/goalProgress.js';
import { dateIn, timeIn } from '../utils/zonedTime.js';
import { colours, drawing, paragraph, TEXT_WIDTH } from './pdf/index.js';

const HEIGHT = 150;
const LEGEND_HEIGHT = 14;
const LEGEND_ITEM_WIDTH = 76;
const colourOf = { staff: colours.green, client: colours.amber };

const offsetIn = (timeZone) => (at) => Date.parse(`${dateIn(at, timeZone)}T${timeIn(at, timeZone)}Z`) - Math.floor(at / MINUTE) * MINUTE;

const lineShapes = ({ perspective, path, markers }) => {
  const { shape, dash } = perspectiveStyles[perspective];
  return [
    { path, stroke: colourOf[perspective], lineWidth: 1.4, dash: dash?.map((length) => length * 0.7) },
    { path: markers.map((point) => markerPath(shape, point, 2.8)).join(''), fill: colourOf[perspective] },
  ];
};

const dotShapes = ({ perspective, points }) => ({
  path: points.map((point) => markerPath(perspectiveStyles[perspective].shape, point, 0.6)).join(''),
  fill: colourOf[perspective],
});

const legendShapes = ({ perspective }, index, left) => {
  const [x, y] = [left + index * LEGEND_ITEM_WIDTH, HEIGHT + 3];
  const path = linePath([x, x + 28].map((end) => ({ x: end, y })));
  return [
    lineShapes({ perspective, path, markers: [{ x: x + 14, y }] }),
    { text: ratingEntity.fields.perspective.choices[perspective], x: x + 34, y: y + 3 },
  ];
};

/** One goal's ratings, oldest first, as the chart that Developments shows. */
export const chartBlocks = (ratings, timeZone) => {
  // The square goes under the circle, so that both show where they meet.
  const series = ['client', 'staff'].map((perspective) => ({ perspective, points: ofPerspective(ratings, perspective) }));
  const chart = layOutChart({ series, width: TEXT_WIDTH, height: HEIGHT, offsetAt: offsetIn(timeZone) });
  if (!chart) return paragraph(TOO_FEW_RATINGS, { small: true });

  const { plot, lines } = chart;
  const shapes = [
    chart.valueTicks.map(({ value, y }) => [
      { path: `M${plot.left} ${y}H${plot.right}`, stroke: colours.line, lineWidth: 0.5 },
      { text: String(value), x: plot.left - 7, y: y + 3, align: 'right' },
    ]),
    chart.timeTicks.map(({ x, labelX, label }) => [
      { path: `M${x} ${plot.bottom}v4`, stroke: colours.line, lineWidth: 0.5 },
      { text: label, x: labelX, y: plot.bottom + 15, align: 'center' },
    ]),
    lines.filter(({ isAveraged }) => isAveraged).map(dotShapes),
    lines.map((line) => lineShapes({ ...line, markers: line.corners })),
    lines.toReversed().map((line, index) => legendShapes(line, index, plot.left)),
  ];
  return [
    drawing({ height: HEIGHT + LEGEND_HEIGHT, shapes }),
    lines.some(({ isAveraged }) => isAveraged) && paragraph(AVERAGED_LINE, { small: true }),
  ];
};
