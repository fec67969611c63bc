import { useState } from 'react';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Text from '../../components/Text';
import AnswerInput from './AnswerInput';

/** The fields as staff will see them, to try out. Nothing typed here is kept. */
const FormPreview = ({ fields = [] }) => {
  const [tried, setTried] = useState({});
  const asked = fields.filter(({ retired }) => !retired);
  return (
    <Section title="Preview">
      <Card outlined role="group" aria-label="Preview" style={{ gap: 16 }}>
        {asked.map((field) => {
          const key = `${field.id} ${field.kind}`;
          return (
            <AnswerInput
              key={key}
              field={{ ...field, label: field.label.trim() || 'New field' }}
              value={tried[key]}
              onChange={(value) => setTried({ ...tried, [key]: value })}
            />
          );
        })}
        {asked.length ? null : <Text color="muted">Add a field to see it here.</Text>}
      </Card>
    </Section>
  );
};

export default FormPreview;
