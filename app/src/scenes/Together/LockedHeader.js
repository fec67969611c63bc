import { mdiFormatFontSizeDecrease, mdiFormatFontSizeIncrease, mdiLockOutline } from '@mdi/js';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import colors from '../../utils/colors';
import BigText from './BigText';
import { TextScale, textScales } from './textScale';

const LockedHeader = ({ overline, title, progress, onStaff, style }) => {
  const { scale, setScale } = use(TextScale);
  const nextScale = textScales[(textScales.indexOf(scale) + 1) % textScales.length];

  // A screen reader starts each page at its heading.
  const heading = useRef(null);
  useEffect(() => {
    if (Platform.OS === 'web') heading.current.focus({ preventScroll: true });
    else AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Column gap={4} style={style}>
      <Row spread top gap={0}>
        <BigText size={13} mostScale={1.3} color="onHeader" style={{ paddingTop: 12 }}>
          {overline}
        </BigText>
        <Row gap={0} style={{ marginRight: -8 }}>
          {setScale ? (
            <Button
              iconOnly
              kind="headerText"
              icon={nextScale > scale ? mdiFormatFontSizeIncrease : mdiFormatFontSizeDecrease}
              label={nextScale > scale ? 'Make the text larger' : 'Make the text smaller'}
              onPress={() => setScale(nextScale)}
            />
          ) : null}
          <Button small kind="headerText" icon={mdiLockOutline} label="Staff" onPress={onStaff} />
        </Row>
      </Row>
      <BigText
        ref={heading}
        variant="title"
        size={26}
        mostScale={1.6}
        color="onHeader"
        role="heading"
        aria-level={1}
        tabIndex={-1}
        style={{ outlineWidth: 0, outlineStyle: 'solid' }}
      >
        {title}
      </BigText>
      {progress ? (
        <Row gap={6} style={{ marginTop: 8 }} aria-hidden>
          {Array.from({ length: progress.of }, (_, index) => (
            <View
              key={index}
              style={{ flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.onHeader, opacity: index < progress.step ? 1 : 0.3 }}
            />
          ))}
        </Row>
      ) : null}
    </Column>
  );
};

export default LockedHeader;
