import { StyleSheet, View } from 'react-native';
import colors from '../utils/colors';
import { radius } from '../utils/theme';
import Text from './Text';

const tones = { green: ['tint', 'accentDark'], red: ['dangerTint', 'danger'], grey: ['neutralTint', 'text'], client: ['clientTag', 'clientDark'] };

const Tag = ({ label, tone = 'green' }) => {
  const [fill, ink] = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <Text variant="tiny" color={ink}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ tag: { borderRadius: radius.tag, paddingHorizontal: 8, paddingVertical: 3, maxWidth: '100%' } });

export default Tag;
