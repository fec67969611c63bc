import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import Column from '../../components/Column';
import Footer from '../../components/Footer';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import colors from '../../utils/colors';
import { READABLE_WIDTH } from '../../utils/theme';
import LockedHeader from './LockedHeader';
import ScrollingPage from './ScrollingPage';
import { useTextScale } from './textScale';
import { useBackKey } from './useBackKey';

/**
 * The frame of what the client sees. The header scrolls away, to leave room for large text and on a device turned sideways.
 *   overline, title, progress   the header; `progress` is `{ step, of }`
 *   onStaff                     opens a HandBackDialog
 *   onBack                      all that the device's own Back does
 *   notice, footer              stay in view
 *   page                        starts again from the top when it changes
 */
const LockedScreen = ({ page, scrollRef, onBack, notice, footer, children, ...header }) => {
  const insets = useSafeAreaInsets();
  const maxWidth = READABLE_WIDTH * useTextScale(1.3);
  const centred = (gutter) => ({ width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: gutter });
  useBackKey(onBack);

  return (
    <Frame behavior="padding" role="main" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <ScrollingPage key={page} ref={scrollRef}>
        <LockedHeader {...header} style={[centred(16), { paddingTop: 8, paddingBottom: 14 }]} />
        <Sheet>
          <Column gap={18} style={[centred(14), { flexGrow: 1, paddingTop: 16, paddingBottom: 24 }]}>
            {children}
          </Column>
        </Sheet>
      </ScrollingPage>
      <Footer style={{ paddingBottom: insets.bottom }}>
        {notice ? <View style={centred(12)}>{notice}</View> : null}
        {footer ? (
          <Row gap={10} style={[centred(12), { paddingVertical: 12 }]}>
            {footer}
          </Row>
        ) : null}
      </Footer>
    </Frame>
  );
};

const Frame = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${colors.clientHeader};
`;

export default LockedScreen;
