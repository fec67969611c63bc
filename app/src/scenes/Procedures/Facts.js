import Column from '../../components/Column';
import Text from '../../components/Text';

/** `facts` are `{ label, text }`, shown one under the other. */
const Facts = ({ facts }) =>
  facts.map(({ id, label, text }) => (
    <Column key={id ?? label} gap={0}>
      <Text variant="small">{label}</Text>
      <Text selectable>{text}</Text>
    </Column>
  ));

export default Facts;
