import Text from '../../components/Text';
import { largeType, useTextScale } from './textScale';

/** Text for the client, at the size that they chose. */
const BigText = ({ size = 19, mostScale, style, ...props }) => {
  const type = largeType(size, useTextScale(mostScale));
  return <Text {...type} style={[type.style, style]} {...props} />;
};

export default BigText;
