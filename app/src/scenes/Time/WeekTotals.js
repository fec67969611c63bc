import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { describeTotal } from './describeTime';

const WeekTotals = ({ records, children }) => {
  const categories = [...new Set(records.map(({ categoryName }) => categoryName))].filter(Boolean).sort();
  const parts = [
    ...categories.map((name) => [name, records.filter(({ categoryName }) => categoryName === name)]),
    ['Of all this, specialist service', records.filter(({ specialist }) => specialist)],
  ];

  return (
    <Card style={{ gap: 4 }}>
      <Row spread>
        <Text bold>Week's total</Text>
        <Text variant="heading">{describeTotal(records)}</Text>
      </Row>
      {parts.map(([label, some]) =>
        some.length ? (
          <Row spread key={label}>
            <Text variant="small">{label}</Text>
            <Text variant="small" style={{ flexShrink: 0 }} children={describeTotal(some)} />
          </Row>
        ) : null
      )}
      {children}
    </Card>
  );
};

export default WeekTotals;
