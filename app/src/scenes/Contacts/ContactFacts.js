import { contactEntity } from '../../../../common/entities/contacts.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../utils/colors';
import CallButton from './CallButton';

const Fact = ({ contact, name, bold }) => (
  <Column gap={0} style={{ flexShrink: 1 }}>
    <Text variant="small">{contactEntity.fields[name].label}</Text>
    <Text selectable bold={bold}>
      {contact[name]}
    </Text>
  </Column>
);

const ContactFacts = ({ contact, highlighted }) => {
  const filled = (names) => names.filter((name) => contact[name]);
  const details = filled(['organisation', 'email', 'address', 'notes']);
  const numbers = filled(['phone', 'secondPhone']);
  if (!numbers.length && !details.length) return <Text color="muted">There is no number or address to show.</Text>;
  const style = highlighted && { backgroundColor: colors.tint };

  return (
    <>
      {numbers.map((name) => (
        <Card key={name} style={style}>
          <Row spread>
            <Fact bold contact={contact} name={name} />
            <CallButton person={contact} number={name} aria-label={`Call ${contact[name]}`} />
          </Row>
        </Card>
      ))}
      {details.length ? (
        <Card style={style}>
          {details.map((name) => (
            <Fact key={name} contact={contact} name={name} />
          ))}
        </Card>
      ) : null}
    </>
  );
};

export default ContactFacts;
