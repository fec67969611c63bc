import { mdiFileOutline, mdiImport } from '@mdi/js';
import { countOf } from '../../../../common/text.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { cases } from '../../queries/cases';
import { runImport } from '../../queries/contactImports';
import { confirm, toast } from '../../services/dialogs';
import { describeImport } from './describeImport';
import EarlierImports from './EarlierImports';
import ImportPreview from './ImportPreview';
import { useImportPreview } from './useImportPreview';

const intoCase = {
  message: 'Import contacts from a vCard',
  hint: 'Share them from an address book as a .vcf file. You see a preview before anything is stored.',
};
const intoRegister = {
  message: "Import the organisation's list",
  hint: "A CSV or XLSX file with one row for each contact, and the client's name and birth date. Missing cases are opened. You see a preview first.",
};

const confirmLeavingOut = (count) =>
  confirm({
    title: `Leave out ${countOf(count, 'row')} with problems?`,
    message: 'You can correct the file and import it again: nothing is added twice.',
    action: 'Import the rest',
  });

const ContactImport = ({ route, navigation }) => {
  const caseId = route.params?.caseId;
  const clientName = cases.useOne(caseId).data?.clientName;
  const draft = useImportPreview(caseId);
  const { file, choices, preview, error, isReading } = draft;
  const hasOpenQuestion = preview?.questions.some(({ answer }) => answer === null);

  const store = async () => {
    const skipProblems = preview.counts.problem > 0;
    if (skipProblems && !(await confirmLeavingOut(preview.counts.problem))) return;
    const { counts } = await runImport(file, { ...choices, skipProblems: String(skipProblems) });
    draft.clear();
    const next = counts.cases ? { action: 'Assign staff', onPress: () => navigation.navigate('CaseRegister') } : undefined;
    toast(`Imported ${describeImport(counts.new, counts.cases)}.`, next);
  };

  const footer = preview && (
    <Column grow>
      {hasOpenQuestion ? <Text variant="small" children="Answer the question at the top first." /> : null}
      {preview.counts.problem && !hasOpenQuestion ? (
        <Text variant="small" color="danger" children={`${countOf(preview.counts.problem, 'row has', 'rows have')} problems.`} />
      ) : null}
      <Button
        saves
        icon={mdiImport}
        label={preview.counts.new ? `Import ${describeImport(preview.counts.new, preview.counts.cases)}` : 'Nothing to import'}
        disabled={isReading || Boolean(error) || hasOpenQuestion || !preview.counts.new}
        onPress={store}
      />
    </Column>
  );

  return (
    <Screen closes title="Import contacts" subtitle={clientName && `For ${clientName}`} footer={footer}>
      {file ? (
        <Card rows>
          <ListRow
            bold
            icon={mdiFileOutline}
            title={file.name}
            subtitle={isReading ? 'Reading …' : 'Nothing is stored yet'}
            action={<Button kind="text" label="Change" aria-label="Change the file" onPress={draft.chooseFile} />}
          />
        </Card>
      ) : (
        <>
          <Empty icon={mdiImport} {...(caseId ? intoCase : intoRegister)}>
            <Button saves label="Choose a file" onPress={draft.chooseFile} />
          </Empty>
          <EarlierImports caseId={caseId} />
        </>
      )}
      {error && !isReading ? (
        <Banner
          role="alert"
          message={error.message}
          action={error.status ? null : <Button small kind="outlined" label="Try again" onPress={draft.readAgain} />}
        />
      ) : null}
      {preview ? <ImportPreview {...draft} /> : null}
    </Screen>
  );
};

export default ContactImport;
