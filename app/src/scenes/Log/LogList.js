import { mdiEyeOutline } from '@mdi/js';
import Empty from '../../components/Empty';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { dateOf, formatDayHeading, formatTime } from '../../utils/time';
import { describeLine } from './describeLine';

const withDays = (lines) =>
  lines.flatMap((line, index) => {
    const day = dateOf(line.at);
    return index && dateOf(lines[index - 1].at) === day ? [line] : [{ id: day, day }, line];
  });

/** The lines of a log by day. `namesCases` is for a log that spans cases. */
const LogList = ({ query, header, namesCases }) => (
  <PagedList
    query={query}
    rows={query.data && withDays(query.data)}
    header={header}
    empty={<Empty icon={mdiEyeOutline} message="Nothing in the log matches." hint="Try with fewer filters." />}
    renderRow={(line) =>
      line.day ? (
        <Section title={formatDayHeading(line.day)} style={{ paddingTop: 6 }} />
      ) : (
        <Row top gap={12} style={{ paddingLeft: 2 }}>
          <Text color="muted" style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}>
            {formatTime(line.at)}
          </Text>
          <Text selectable>
            {describeLine(line)}
            {namesCases && line.clientName ? <Text color="muted">{` · ${line.clientName}`}</Text> : null}
          </Text>
        </Row>
      )
    }
  />
);

export default LogList;
