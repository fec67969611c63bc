import { mdiArrowDown } from '@mdi/js';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import styled from 'styled-components/native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { drawingState } from '../../components/useStrokes';
import colors from '../../utils/colors';

// Less than this is only the page's margin.
const WORTH_SEEING = 56;
const SHARE_PER_TAP = 0.7;

/** Scrolls, and shows an arrow while there is more below: with large text, Next would otherwise seem to be all that is left. */
const ScrollingPage = ({ ref, children }) => {
  const isDrawing = drawingState.useValue();
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current);
  const sizes = useRef({ top: 0, height: Infinity, contentHeight: 0 }).current;
  const [hasMore, setHasMore] = useState(false);
  const measure = (changes) => {
    Object.assign(sizes, changes);
    setHasMore(sizes.contentHeight - sizes.top - sizes.height > WORTH_SEEING);
  };

  return (
    <View style={{ flex: 1 }}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={Platform.OS === 'web' || !isDrawing}
        contentContainerStyle={{ flexGrow: 1 }}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => measure({ top: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => measure({ height: nativeEvent.layout.height })}
        onContentSizeChange={(width, contentHeight) => measure({ contentHeight })}
      >
        {children}
      </ScrollView>
      {hasMore ? (
        <Arrow aria-label="Show more below" onPress={() => scroller.current.scrollTo({ y: sizes.top + SHARE_PER_TAP * sizes.height })}>
          <Icon path={mdiArrowDown} size={26} color="clientDark" />
        </Arrow>
      ) : null}
    </View>
  );
};

const Arrow = styled(Touchable)`
  position: absolute;
  right: 12px;
  bottom: 10px;
  width: 48px;
  height: 48px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${colors.clientDark};
  border-radius: 24px;
  background-color: ${colors.sheet};
`;

export default ScrollingPage;
