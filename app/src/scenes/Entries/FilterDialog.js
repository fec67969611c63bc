import { entryEntity } from '../../../../common/entities/entries.js';
import { canRead } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Dialog from '../../components/Dialog';
import CalendarInput from '../../components/inputs/CalendarInput';
import Checkbox from '../../components/inputs/Checkbox';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import Labelled from '../../components/inputs/Labelled';
import Row from '../../components/Row';
import { useAuthors } from '../../queries/entries';
import { useRights } from '../../services/signInState';

const FilterDialog = ({ file, chosen, onChange, onClose }) => {
  const rights = useRights();
  const shows = (key) => canRead(rights, entryEntity, key);
  const authors = useAuthors(file, { enabled: shows('authorId') }).data ?? [];
  const control = (key, label) => ({ label, value: chosen[key], onChange: (value) => onChange({ ...chosen, [key]: value }) });
  const chooseAuthor = (authorId) => onChange({ ...chosen, authorId: authors.find(({ id }) => id === authorId) });

  const actions = (
    <>
      <Button kind="text" label="Clear all" onPress={() => onChange({})} />
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Dialog title="Filter the entries" onClose={onClose} actions={actions}>
      {shows('type') ? (
        <Labelled label="Type">
          <Chips clearable options={optionsOf(entryEntity.fields.type.choices)} {...control('type', 'Type')} />
        </Labelled>
      ) : null}
      {authors.length ? (
        <Labelled label="Author">
          <Chips clearable label="Author" options={optionsOf(authors)} value={chosen.authorId?.id} onChange={chooseAuthor} />
        </Labelled>
      ) : null}
      {shows('occurredAt') ? (
        <Row top>
          <Labelled grow label="From">
            <CalendarInput clearable {...control('from', 'From')} />
          </Labelled>
          <Labelled grow label="Until">
            <CalendarInput clearable {...control('to', 'Until')} />
          </Labelled>
        </Row>
      ) : null}
      <Column gap={0}>
        {shows('significant') ? <Checkbox {...control('significant', 'Significant')} /> : null}
        {shows('clientParticipated') ? <Checkbox {...control('clientParticipated', 'Client took part')} /> : null}
      </Column>
    </Dialog>
  );
};

export default FilterDialog;
