// Outlines as SVG path data, which the screen and the PDF both draw.
const rounded = (number) => Math.round(number * 100) / 100;

export const linePath = (points) => points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${rounded(x)} ${rounded(y)}`).join('');

const polygon =
  (...corners) =>
  (x, y, radius) =>
    `${linePath(corners.map(([across, down]) => ({ x: x + across * radius, y: y + down * radius })))}Z`;

const outlines = {
  circle: (x, y, radius) => {
    const half = (sign) => `a${radius} ${radius} 0 1 0 ${sign * 2 * radius} 0`;
    return `M${rounded(x - radius)} ${rounded(y)}${half(1)}${half(-1)}Z`;
  },
  square: polygon([-1, -1], [1, -1], [1, 1], [-1, 1]),
  diamond: polygon([0, -1.35], [1.35, 0], [0, 1.35], [-1.35, 0]),
  triangle: polygon([0, -1.2], [1.3, 1.1], [-1.3, 1.1]),
  wedge: polygon([0, 1.2], [1.3, -1.1], [-1.3, -1.1]),
};

export const markerPath = (shape, { x, y }, radius) => outlines[shape](x, y, radius);

/** The two perspectives differ in marker and stroke, so that neither needs its colour. */
export const perspectiveStyles = { staff: { shape: 'circle', dash: null }, client: { shape: 'square', dash: [6, 5] } };

const shapes = Object.keys(outlines);
const dashes = [null, [8, 4], [2, 4], [10, 4, 2, 4]];

/** The marker and stroke of one goal among many: no two of the first twenty share both. */
export const comparisonStyle = (index) => ({ shape: shapes[index % shapes.length], dash: dashes[Math.floor(index / shapes.length) % dashes.length] });
