import Card from '../../components/Card';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import Text from '../../components/Text';
import ImportColumns from './ImportColumns';
import ImportRows from './ImportRows';

const ImportPreview = ({ preview: { questions, columns, rows }, choices, mapping, mapColumn, answer }) => {
  const withOutcome = (wanted) => rows.filter(({ outcome }) => outcome === wanted);
  return (
    <>
      {questions.map(({ key, text, choices: options }) => (
        <Card key={key} outlined>
          <Text bold>{text}</Text>
          <Chips label={text} options={optionsOf(options)} value={choices[key]} onChange={(value) => answer(key, value)} />
        </Card>
      ))}
      <ImportColumns columns={columns} mapping={mapping} onMap={mapColumn} />
      <ImportRows title="With problems" rows={withOutcome('problem')} />
      <ImportRows title="To be added" rows={withOutcome('new')} />
      <ImportRows title="Already there" rows={withOutcome('known')} />
    </>
  );
};

export default ImportPreview;
