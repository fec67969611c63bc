import Column from '../Column';
import Text from '../Text';

/** A label over a control, with its hint or its error below. The control carries the same label as its accessible name. */
const Labelled = ({ label, hint, error, grow, children }) => (
  <Column gap={6} grow={grow}>
    {label ? (
      <Text variant="small" bold color="text" aria-hidden>
        {label}
      </Text>
    ) : null}
    {children}
    {error ? <Text variant="small" color="danger" role="alert" children={error} /> : null}
    {hint && !error ? <Text variant="small">{hint}</Text> : null}
  </Column>
);

export default Labelled;
