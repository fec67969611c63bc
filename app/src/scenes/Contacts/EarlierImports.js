import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import { contactImports, undoImport } from '../../queries/contactImports';
import { confirm, toast } from '../../services/dialogs';
import { formatInstant } from '../../utils/time';
import { describeImport } from './describeImport';

const undo = async ({ id, contactCount, caseCount }) => {
  const message = `This removes ${describeImport(contactCount, caseCount)}. It works only while none of them has been changed.`;
  if (!(await confirm({ title: 'Undo this import?', message, action: 'Undo import', danger: true }))) return;
  await undoImport(id);
  toast('The import was undone.');
};

const EarlierImports = ({ caseId }) => {
  const { data: imports, hasMore, loadMore } = contactImports.usePages({ caseId });
  if (!imports?.length) return null;
  return (
    <Section title="Earlier imports">
      <Card rows>
        {imports.map((record) => (
          <ListRow
            key={record.id}
            title={describeImport(record.contactCount, record.caseCount)}
            subtitle={`${formatInstant(record.createdAt)} · ${record.createdByName}`}
            action={<Button saves kind="text" label="Undo" onPress={() => undo(record)} />}
          />
        ))}
      </Card>
      {hasMore ? <Button kind="text" label="Show more" onPress={loadMore} /> : null}
    </Section>
  );
};

export default EarlierImports;
