import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../../../common/workingTime.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { seriesColors } from '../../utils/colors';

const [otherColor, specialistColor] = seriesColors;

/** A bar for each category, longest first. */
const CategoryBars = ({ categories }) => {
  const longest = categories[0].minutes || 1;
  const part = (minutes, backgroundColor) => <View style={{ width: `${(100 * minutes) / longest}%`, backgroundColor }} />;
  return (
    <Card style={{ gap: 12 }}>
      {categories.map(({ id, name, minutes, specialistMinutes = 0 }) => (
        <Column key={id} gap={4}>
          <Row spread top>
            <Text>{name}</Text>
            <Text bold style={{ flexShrink: 0 }}>
              {formatMinutes(minutes)}
            </Text>
          </Row>
          <View style={styles.bar} aria-hidden>
            {part(specialistMinutes, specialistColor)}
            {part(minutes - specialistMinutes, otherColor)}
          </View>
          {specialistMinutes ? (
            <Row gap={6}>
              <View style={styles.key} />
              <Text variant="small">{formatMinutes(specialistMinutes)} specialist service</Text>
            </Row>
          ) : null}
        </Column>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 14 },
  key: { width: 10, height: 10, backgroundColor: specialistColor },
});

export default CategoryBars;
