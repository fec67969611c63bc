// Lengths are points.
export const page = { width: 595.28, height: 841.89, side: 56, top: 66, bottom: 64 };

export const TEXT_WIDTH = page.width - 2 * page.side;
export const TEXT_HEIGHT = page.height - page.top - page.bottom;

/** Amber marks the client's own voice and nothing else. */
export const colours = {
  text: '#1e2437',
  muted: '#596070',
  line: '#d5d8e0',
  card: '#f4f5f8',
  green: '#00756a',
  darkGreen: '#0d5b54',
  red: '#ae1d20',
  redTint: '#fdecec',
  amber: '#b45309',
  darkAmber: '#7a4100',
  amberTint: '#fff6e5',
};

export const sizes = { title: 22, body: 10, small: 8.5 };

export const headingStyles = {
  1: { size: 16, colour: colours.darkGreen, above: 22, below: 8 },
  2: { size: 12, colour: colours.green, above: 16, below: 5 },
  3: { size: 10, colour: colours.text, above: 8, below: 2 },
};

export const boxTones = {
  plain: { fill: colours.card, bar: colours.line, title: colours.muted },
  client: { fill: colours.amberTint, bar: colours.amber, title: colours.darkAmber },
  warning: { fill: colours.redTint, bar: colours.red, title: colours.red },
};
