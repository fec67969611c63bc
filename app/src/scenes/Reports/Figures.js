import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';

/** Tiles, each `{ label, value, note }`. */
const Figures = ({ figures, least }) => (
  <Row wrap style={{ alignItems: 'stretch' }}>
    {figures.map(({ label, value, note }) => (
      <Card key={label} style={{ flexGrow: 1, flexBasis: least, gap: 0 }}>
        <Text variant="small">{label}</Text>
        <Text variant="heading">{value}</Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Card>
    ))}
  </Row>
);

export default Figures;
