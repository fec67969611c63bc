import { Appearance } from 'react-native';

// The amber colours, named client…, always and only mark the client's own voice.
const light = {
  header: '#00756a',
  headerDark: '#0d5b54',
  onHeader: '#ffffff',
  onHeaderMuted: '#e3f4f1',
  accent: '#00756a',
  accentDark: '#0d5b54',
  onAccent: '#ffffff',
  tint: '#dcefec',
  sheet: '#ffffff',
  card: '#f4f5f8',
  neutralTint: '#e4e6ec',
  line: '#e2e4ea',
  border: '#8b91a0',
  softBorder: '#c3c7d1',
  text: '#1e2437',
  muted: '#596070',
  danger: '#ae1d20',
  dangerTint: '#fbe4e4',
  client: '#b45309',
  clientDark: '#7a4100',
  clientHeader: '#7a4100',
  clientTint: '#fff6e5',
  clientTag: '#ffebc6',
  scrim: '#1e243799',
  toast: '#2c3348',
  errorToast: '#ae1d20',
};

const dark = {
  ...light,
  header: '#0d5b54',
  headerDark: '#083f3a',
  accent: '#5fd0c2',
  accentDark: '#9be3da',
  onAccent: '#06302c',
  tint: '#173d3a',
  sheet: '#14171f',
  card: '#20242f',
  neutralTint: '#323745',
  line: '#2e3340',
  border: '#7d8494',
  softBorder: '#4a5060',
  text: '#eceef4',
  muted: '#aab0be',
  danger: '#ff9b9b',
  dangerTint: '#47201f',
  client: '#f5a94b',
  clientDark: '#ffd394',
  clientHeader: '#5c3100',
  clientTint: '#33260f',
  clientTag: '#4a3410',
  scrim: '#000000b3',
};

export const isDark = Appearance.getColorScheme() === 'dark';

const colors = isDark ? dark : light;

const furtherSeries = isDark ? ['#8ab4ff', '#d3a4f5', '#ff94bd', '#9ad67a', '#c5cbdc'] : ['#2457c5', '#8a3ab9', '#c2185b', '#3f7d20', '#46506b'];

/** The lines of a chart that compares. None is amber. */
export const seriesColors = [colors.accent, ...furtherSeries];

export default colors;
