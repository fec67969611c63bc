import Column from './Column';
import Row from './Row';
import Text from './Text';

/** A green heading, with an optional small button beside it, over its children. */
const Section = ({ title, action, children, style }) => (
  <Column style={style}>
    <Row spread style={{ height: action ? 24 : undefined, minHeight: 24, paddingLeft: 2 }}>
      <Text variant="small" bold color="accent" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Column>
);

export default Section;
