import { useState } from 'react';
import { columnTargets } from '../../../../common/importColumns.js';
import Card from '../../components/Card';
import { optionsOf } from '../../components/inputs/choosing';
import PickerDialog from '../../components/inputs/PickerDialog';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';

const LEFT_OUT = 'Not imported';
const options = [{ value: null, label: LEFT_OUT }, ...optionsOf(columnTargets)];

const ImportColumns = ({ columns, mapping, onMap }) => {
  const [chosen, setChosen] = useState(null);
  const filled = columns.map((column, index) => ({ ...column, index })).filter(({ example }) => example);

  return (
    <Section title="Columns">
      <Card rows>
        {filled.map(({ heading, example, index }) => (
          <ListRow
            key={index}
            title={heading}
            subtitle={example.split('\n')[0]}
            value={columnTargets[mapping[index]] ?? LEFT_OUT}
            onPress={() => setChosen(index)}
          />
        ))}
      </Card>
      {chosen === null ? null : (
        <PickerDialog
          label={`What is in “${columns[chosen].heading}”?`}
          options={options}
          value={mapping[chosen]}
          onChange={(target) => onMap(chosen, target)}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
};

export default ImportColumns;
