import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import Column from '../../components/Column';
import OfflineBanner from '../../components/OfflineBanner';
import Text from '../../components/Text';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';

/** The frame of the screens that come before the app: set-up, sign-in, the lock and the first password. */
const Gate = ({ title, subtitle, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Ground behavior="padding" role="main">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16, paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 }}
      >
        <Column gap={18} style={{ width: '100%', maxWidth: 420, alignSelf: 'center' }}>
          <Column gap={4} style={{ paddingHorizontal: 4 }}>
            <Text variant="small" bold color="onHeaderMuted">
              Social Work Documentation
            </Text>
            <Text variant="title" color="onHeader" role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? <Text color="onHeaderMuted">{subtitle}</Text> : null}
          </Column>
          <Panel>
            <OfflineBanner />
            {children}
          </Panel>
        </Column>
      </ScrollView>
    </Ground>
  );
};

const Ground = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${colors.header};
`;

const Panel = styled.View`
  gap: 16px;
  padding: 20px;
  border-radius: ${radius.card}px;
  background-color: ${colors.sheet};
`;

export default Gate;
