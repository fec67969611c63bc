import { mdiArrowLeft, mdiClose, mdiPlus } from '@mdi/js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import colors from '../utils/colors';
import { READABLE_WIDTH, useIsWide } from '../utils/theme';
import AddButton from './AddButton';
import Button from './Button';
import Column from './Column';
import Footer from './Footer';
import OfflineBanner from './OfflineBanner';
import Row from './Row';
import Scroller from './Scroller';
import Sheet from './Sheet';
import Text from './Text';
import { useContentStyle, useGutter } from './useContentStyle';

const LONGEST_LARGE_TITLE = 26;

/**
 * The frame of every screen: a green header over a white sheet.
 *   overline, title, subtitle, actions, header   the header, from top to bottom; `header` is for tabs, a search field or a warning
 *   closes          shows a cross for Back, as editors do
 *   add             `{ label, onPress }`: the red round button, or a button in the header on a wide screen
 *   footer          buttons that stay in view above the keyboard
 *   scroll          false when the child scrolls by itself, as a PagedList does
 *   maxWidth        of the content
 */
const Screen = ({ overline, title, subtitle, actions, header, closes, add, footer, scroll = true, maxWidth = READABLE_WIDTH, children }) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [hasBack] = useState(() => navigation.getState().routes[0].key !== key);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isCramped = !isWide && title?.length > LONGEST_LARGE_TITLE;
  const gutter = useGutter();
  const contentStyle = useContentStyle(maxWidth);

  return (
    <Frame behavior="padding" style={{ paddingTop: insets.top, paddingRight: insets.right, paddingLeft: isWide ? 0 : insets.left }}>
      <Column gap={10} style={{ paddingHorizontal: isWide ? gutter : 16, paddingTop: isWide ? 20 : 16, paddingBottom: 14 }}>
        <Row gap={isWide ? 10 : 6}>
          {hasBack ? (
            <Button
              iconOnly
              kind="headerText"
              icon={closes ? mdiClose : mdiArrowLeft}
              label={closes ? 'Close' : 'Back'}
              onPress={navigation.goBack}
              style={{ marginLeft: -12, marginRight: -4 }}
            />
          ) : null}
          <Column grow gap={2}>
            {overline ? <Text variant="small" color="onHeaderMuted" children={overline} /> : null}
            <Text variant={isCramped ? 'heading' : 'title'} color="onHeader" role="heading" aria-level={1} numberOfLines={isCramped ? 3 : 2}>
              {title}
            </Text>
            {subtitle ? <Text variant="small" color="onHeaderMuted" numberOfLines={3} children={subtitle} /> : null}
          </Column>
          {actions}
          {add && isWide ? <Button kind="headerMain" icon={mdiPlus} {...add} /> : null}
        </Row>
        {header}
      </Column>

      <Sheet style={{ flex: 1, overflow: 'hidden' }}>
        <OfflineBanner style={{ marginHorizontal: gutter, marginTop: 12 }} />
        {scroll ? (
          <Scroller
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, { gap: 16, flexGrow: 1 }, footer && { paddingBottom: 20 }]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={{ flex: 1 }}>{children}</View>
        )}
        {add && !isWide ? <AddButton {...add} /> : null}
      </Sheet>

      {footer ? (
        <Footer>
          <Row gap={10} style={[contentStyle, { paddingTop: 12, paddingBottom: 12 + insets.bottom }]}>
            {footer}
          </Row>
        </Footer>
      ) : null}
    </Frame>
  );
};

const Frame = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${colors.header};
`;

export default Screen;
