import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_ASPECT, signaturePathData } from '../../../common/signature.js';
import colors from '../utils/colors';

const WIDTH = 500;

/** Strokes as they were drawn, filling the width that they are given. Without a `label` they are decoration. */
const Signature = ({ strokes, label, lineWidth = 5, style }) => (
  <View
    {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    style={[{ width: '100%', aspectRatio: SIGNATURE_ASPECT, pointerEvents: 'none' }, style]}
  >
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${WIDTH / SIGNATURE_ASPECT}`}>
      <Path
        d={signaturePathData(strokes, WIDTH)}
        fill="none"
        stroke={colors.text}
        strokeWidth={lineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

export default Signature;
