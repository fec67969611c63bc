import { Platform, View } from 'react-native';
import styled from 'styled-components/native';
import colors from '../utils/colors';
import { radius, TOUCH_SIZE } from '../utils/theme';
import Row from './Row';
import Signature from './Signature';
import Text from './Text';
import Touchable from './Touchable';
import { useStrokes } from './useStrokes';

const surface = Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' } });

// Despite `touchAction`, Chromium takes a quick stroke for a fling, and then swallows the next tap.
const keepTouches = Platform.select({
  web: (pad) => {
    pad?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
  },
});

/** `value` is a list of strokes, or null. It can be mere dots: check it with `isSignature`. `scale` enlarges the words. */
const SignaturePad = ({ label = 'Sign here', value, onChange, invalid, scale = 1 }) => {
  const { strokes, handlers } = useStrokes(value ?? [], onChange);
  const words = { fontSize: 15 * scale, lineHeight: 21 * scale };
  return (
    <Frame $invalid={invalid}>
      <Row spread style={{ minHeight: TOUCH_SIZE, paddingLeft: 12 }}>
        <Text color="muted" style={words}>
          {label}
        </Text>
        {/* Always there, so that the pad does not move under the first stroke. */}
        <Clear disabled={!strokes.length} aria-label="Clear the signature" onPress={() => onChange(null)}>
          <Text bold color="muted" style={words}>
            Clear
          </Text>
        </Clear>
      </Row>
      <View
        ref={keepTouches}
        accessible
        role="img"
        aria-label={value?.length ? 'Signature pad, drawn on' : 'Signature pad, empty'}
        style={surface}
        {...handlers}
      >
        <Baseline style={{ pointerEvents: 'none' }} />
        <Signature strokes={strokes} lineWidth={3.5} />
      </View>
    </Frame>
  );
};

const Frame = styled.View`
  width: 100%;
  max-width: 560px;
  border: 1px dashed ${({ $invalid }) => ($invalid ? colors.danger : colors.border)};
  border-radius: ${radius.input}px;
`;

const Clear = styled(Touchable)`
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  padding: 0 12px;
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
  border-radius: ${radius.input}px;
`;

const Baseline = styled.View`
  position: absolute;
  left: 16px;
  right: 16px;
  bottom: 22%;
  height: 1px;
  background-color: ${colors.line};
`;

export default SignaturePad;
