import { useState } from 'react';
import { formatDate } from '../../../../common/dates.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { dotted } from './describePerson';

const STEP = 20;

const ImportRows = ({ title, rows }) => {
  const [shown, setShown] = useState(STEP);
  if (!rows.length) return null;

  return (
    <Section title={`${title} (${rows.length})`}>
      {rows.slice(0, shown).map((row) => (
        <Card key={row.place} style={{ gap: 2 }}>
          <Row spread>
            <Text bold numberOfLines={2}>
              {row.name ?? 'No name'}
            </Text>
            <Text variant="small" style={{ flexShrink: 0 }}>
              {row.place}
            </Text>
          </Row>
          <Text variant="small" numberOfLines={3}>
            {dotted(row.role, row.organisation, row.phone, row.secondPhone, row.email)}
          </Text>
          {row.clientName ? (
            <Row wrap>
              <Text variant="small">{dotted(`For ${row.clientName}`, row.birthDate && `born ${formatDate(row.birthDate)}`)}</Text>
              {row.opensCase ? <Tag label="New case" /> : null}
            </Row>
          ) : null}
          {row.hasNamesake ? <Text variant="small" bold color="text" children="The case has another contact of this name." /> : null}
          {row.problems.map((problem) => (
            <Text key={problem} variant="small" bold color="danger" children={problem} />
          ))}
        </Card>
      ))}
      {rows.length > shown ? <Button kind="text" label="Show more" onPress={() => setShown(shown + 5 * STEP)} /> : null}
    </Section>
  );
};

export default ImportRows;
