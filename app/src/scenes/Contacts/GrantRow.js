import { contactEditGrantEntity } from '../../../../common/entities/contacts.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Checkbox from '../../components/inputs/Checkbox';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatInstant } from '../../utils/time';

const statusOf = ({ state, endedAs, decidedByName, updatedAt }) => {
  const what = state === 'requested' ? 'Asked' : (contactEditGrantEntity.fields.endedAs.choices[endedAs] ?? 'Approved');
  return `${what}${decidedByName ? ` by ${decidedByName}` : ''} · ${formatInstant(updatedAt)}`;
};

/** With `onSelect` the row can be ticked. `actions` are its buttons. */
const GrantRow = ({ grant, selected, onSelect, actions }) => {
  const title = [grant.userName, grant.clientName].filter(Boolean).join(' for ');
  const reason = grant.state === 'revoked' ? grant.decisionReason : grant.reason;
  return (
    <Card role="group" aria-label={title} style={{ paddingVertical: 10 }}>
      <Row wrap style={{ justifyContent: 'flex-end' }}>
        <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
          {onSelect ? (
            <Checkbox label={title} detail={statusOf(grant)} value={selected} onChange={onSelect} />
          ) : (
            <>
              <Text>{title}</Text>
              <Text variant="small">{statusOf(grant)}</Text>
            </>
          )}
          {reason ? <Text style={onSelect && { paddingLeft: 34 }}>“{reason.trim()}”</Text> : null}
        </Column>
        {actions ? <Row>{actions}</Row> : null}
      </Row>
    </Card>
  );
};

export default GrantRow;
