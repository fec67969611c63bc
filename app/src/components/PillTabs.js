import { useCallback, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import colors from '../utils/colors';
import { TOUCH_SIZE } from '../utils/theme';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs for a header, or with `onSheet` for the sheet. `options` are `{ value, label }`; `fill` shares the width among them. */
const PillTabs = ({ label, options, value, onChange, fill, onSheet, disabled }) => {
  const scroller = useRef();
  const offsets = useRef({});
  const revealed = useRef(0);
  // Scrolling makes a browser lay the page out, so it is left alone while the first tabs are the ones in view.
  const reveal = useCallback(
    (animated) => {
      const x = Math.max(0, (offsets.current[value] ?? 0) - 110);
      if (x || revealed.current) scroller.current?.scrollTo({ x, animated });
      revealed.current = x;
    },
    [value]
  );
  useEffect(() => {
    reveal(true);
  }, [reveal]);

  return (
    <Track $onSheet={onSheet} $fill={fill}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
        role="tablist"
        aria-label={label}
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          const onLayout = ({ nativeEvent }) => {
            offsets.current[option.value] = nativeEvent.layout.x;
            if (isChosen) reveal(false);
          };
          return (
            <Tab
              key={option.value}
              role="tab"
              aria-selected={isChosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              onLayout={onLayout}
            >
              <Pill $fill={isChosen && (onSheet ? 'header' : 'onHeader')}>
                <Text bold color={onSheet ? (isChosen ? 'onHeader' : 'text') : isChosen ? 'headerDark' : 'onHeader'} style={{ fontSize: 14 }}>
                  {option.label}
                </Text>
              </Pill>
            </Tab>
          );
        })}
      </ScrollView>
    </Track>
  );
};

const Track = styled.View`
  align-self: ${({ $fill }) => ($fill ? 'stretch' : 'flex-start')};
  max-width: 100%;
  flex-shrink: 1;
  overflow: hidden;
  border-radius: 22px;
  background-color: ${({ $onSheet }) => ($onSheet ? colors.card : colors.headerDark)};
`;

const Tab = styled(Touchable)`
  flex-grow: 1;
  min-height: ${TOUCH_SIZE}px;
  padding: 4px;
  border-radius: 22px;
`;

const Pill = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 0 11px;
  border-radius: 18px;
  background-color: ${({ $fill }) => colors[$fill] ?? 'transparent'};
`;

export default PillTabs;
