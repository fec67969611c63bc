import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A line in a `<Card rows>`: an `icon` or something `left`, a title and a subtitle, then a green `value` or something `right`.
 * `action` is a control of its own beside the pressable part.
 */
const ListRow = ({ icon, left, title, subtitle, value, right, action, bold, onPress, ...props }) => {
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.line}>
      <Body style={[styles.body, action && styles.beforeAction]} onPress={onPress} {...props}>
        {icon ? <Icon path={icon} /> : left}
        <View style={styles.words}>
          <Text bold={bold}>{title}</Text>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        </View>
        {value ? (
          <Text variant="small" bold color={onPress ? 'accent' : 'muted'} numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {right}
      </Body>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_SIZE, paddingHorizontal: 16, paddingVertical: 12 },
  beforeAction: { paddingRight: 4 },
  words: { flex: 1, alignItems: 'flex-start' },
  value: { maxWidth: '55%', textAlign: 'right' },
  action: { flexDirection: 'row', paddingRight: 6 },
});

export default ListRow;
