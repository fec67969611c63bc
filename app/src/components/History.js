import { describeValue } from './forms/describeValue';
import { formatInstant } from '../utils/time';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Loaded from './Loaded';
import Row from './Row';
import Text from './Text';

/**
 * A record's changes, from `records.useHistory(id)`: who changed what, when, and from what.
 * `fieldOf(change)` gives the change's field, or nothing to leave it out; `actionOf(change)` may give a button.
 */
const History = ({ query, entity, fieldOf = (change) => entity.fields[change.field], actionOf }) => (
  <Loaded query={query}>
    {(changes) => (
      <Column>
        {changes.filter(fieldOf).map((change) => (
          <Card key={change.id} style={{ gap: 2 }}>
            <Row spread>
              <Text bold>{fieldOf(change).label}</Text>
              {change.at ? <Text variant="small">{formatInstant(change.at)}</Text> : null}
            </Row>
            <Row spread>
              <Text variant="small" selectable>
                <Text variant="small" style={{ textDecorationLine: 'line-through' }} children={describeValue(fieldOf(change), change.before)} />
                {` → ${describeValue(fieldOf(change), change.after)}${change.userName ? ` · ${change.userName}` : ''}`}
              </Text>
              {actionOf?.(change)}
            </Row>
          </Card>
        ))}
        {changes.length ? null : <Text color="muted">Nothing has been changed yet.</Text>}
        {query.hasMore ? <Button kind="text" label="Show earlier changes" onPress={query.loadMore} /> : null}
      </Column>
    )}
  </Loaded>
);

export default History;
