import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useSignInStatus } from '../services/signInState';
import { noteActivity } from '../services/watchSession';
import colors from '../utils/colors';
import { radius } from '../utils/theme';
import Row from './Row';
import Scroller from './Scroller';
import Text from './Text';

/** What a Dialog and a Question look like. `above` is another one, shown on top of this. */
const DialogFrame = ({ title, onClose, actions, overLock, above, children }) => {
  const isLocked = useSignInStatus() === 'locked';
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      visible={!isLocked || Boolean(overLock)}
      onRequestClose={onClose}
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
    >
      <Scrim behavior="padding" onTouchStart={noteActivity}>
        <Pressable style={StyleSheet.absoluteFill} onPress={onClose} accessible={false} tabIndex={-1} aria-hidden />
        <Panel style={{ marginTop: insets.top + 12, marginBottom: insets.bottom + 12 }}>
          <Text variant="heading" role="heading" aria-level={2} style={{ paddingHorizontal: 20, flexShrink: 0 }}>
            {title}
          </Text>
          <Scroller keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: 12, paddingHorizontal: 20 }}>
            {children}
          </Scroller>
          <Row wrap style={{ justifyContent: 'flex-end', paddingHorizontal: 20 }}>
            {actions}
          </Row>
        </Panel>
      </Scrim>
      {above}
    </Modal>
  );
};

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 0 12px;
  background-color: ${colors.scrim};
`;

const Panel = styled.View`
  width: 100%;
  max-width: 480px;
  flex-shrink: 1;
  gap: 14px;
  padding: 20px 0;
  border-radius: ${radius.card}px;
  background-color: ${colors.sheet};
`;

export default DialogFrame;
