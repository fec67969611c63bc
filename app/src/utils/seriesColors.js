import colors, { isDark } from './colors';

const light = ['#2457c5', '#8a3ab9', '#c2185b', '#3f7d20', '#46506b'];
const dark = ['#8ab4ff', '#d3a4f5', '#ff94bd', '#9ad67a', '#c5cbdc'];

/** The lines of a chart that compares. None is amber, which marks the client's voice. */
export const seriesColors = [colors.accent, ...(isDark ? dark : light)];
