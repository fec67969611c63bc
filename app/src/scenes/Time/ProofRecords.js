import { formatMinutes } from '../../../../common/workingTime.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { formatSpan } from '../../utils/spans';
import BigText from '../Together/BigText';
import { describeTotal, describeWork } from './describeTime';

const unshrunk = { flexShrink: 0 };

/** The records of a proof with their total, the same for the worker and for the client, who can enlarge the text. */
const ProofRecords = ({ records, totalMinutes, size = 15 }) => (
  <Card style={{ gap: 12 }}>
    {records.map((record) => (
      <Row top spread key={record.id}>
        <Column grow gap={0}>
          <BigText size={size}>{formatSpan(record)}</BigText>
          <BigText size={size - 2} color="muted" children={[describeWork(record), record.userName].filter(Boolean).join(' · ')} />
        </Column>
        <BigText size={size} style={unshrunk} children={describeTotal([record])} />
      </Row>
    ))}
    {Number.isFinite(totalMinutes) ? (
      <Row spread>
        <BigText bold size={size + 2} children="Total" />
        <BigText bold size={size + 2} style={unshrunk} children={formatMinutes(totalMinutes)} />
      </Row>
    ) : null}
  </Card>
);

export default ProofRecords;
