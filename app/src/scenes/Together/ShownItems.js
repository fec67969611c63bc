import Card from '../../components/Card';
import Checkbox from '../../components/inputs/Checkbox';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import Text from '../../components/Text';

/** Goals or actions, each ticked if the client will see it. */
const ShownItems = ({ title, items, note, none, onPick }) => (
  <Section title={title}>
    <Card>
      {items.map(({ id, label, detail, tag, isShown }) => (
        <Checkbox
          key={id}
          label={label}
          detail={detail}
          right={tag ? <Tag tone="grey" label={tag} /> : null}
          value={isShown}
          onChange={(next) => onPick(id, next)}
        />
      ))}
      {items.length ? null : <Text color="muted">{none}</Text>}
    </Card>
    {items.length && note ? <Text variant="small">{note}</Text> : null}
  </Section>
);

export default ShownItems;
