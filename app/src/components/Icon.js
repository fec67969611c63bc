import Svg, { Path } from 'react-native-svg';
import colors from '../utils/colors';

/** `path` comes from @mdi/js. An icon is decoration: its control carries the name. */
const Icon = ({ path, size = 20, color = 'text' }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
    <Path d={path} fill={colors[color]} />
  </Svg>
);

export default Icon;
