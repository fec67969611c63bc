import { mdiDeleteOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { formatDate } from '../../../../common/dates.js';
import { reviewEntity } from '../../../../common/entities/goals.js';
import { canRemove } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Field from '../../components/forms/Field';
import FormProblem from '../../components/forms/FormProblem';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { reviewPdfPath } from '../../queries/reviews';
import { confirm, toast } from '../../services/dialogs';
import { openDocument } from '../../services/files';
import { useRights } from '../../services/signInState';
import ReviewEntries from './ReviewEntries';
import { useReviewDraft } from './useReviewDraft';

const ReviewForm = ({ start, clientName }) => {
  const navigation = useNavigation();
  const { values, errors } = useFormikContext();
  const { draft, attempt } = useReviewDraft(start);
  const mayDelete = canRemove(useRights(), reviewEntity) && draft.isStored();
  const openPdf = () => openDocument(reviewPdfPath(draft.getId()));

  const preview = async () => (await attempt(draft.save)) && openPdf();

  const finish = async () => {
    if (!(await attempt(draft.save))) return;
    const next = values.nextReviewDate ? ` The next review is set for ${formatDate(values.nextReviewDate)}.` : '';
    const message = `It goes into ${clientName ? `${clientName}’s` : 'the'} file and can no longer be changed.${next}`;
    if (!(await confirm({ title: 'Finish this report?', message, action: 'Finish' })) || !(await attempt(draft.finish))) return;
    toast('The report is filed.', { action: 'Open', onPress: openPdf });
    navigation.goBack();
  };

  const remove = async () => {
    const isSure = await confirm({ title: 'Delete this draft?', message: 'What you wrote in it is lost.', action: 'Delete', danger: true });
    if (isSure && (await attempt(draft.discard))) navigation.goBack();
  };

  const footer = (
    <Column grow>
      <FormProblem />
      {Object.values(errors).some(Boolean) ? <Text variant="small" color="danger" children="Please check the form." /> : null}
      <Row gap={10}>
        <Button grow saves kind="outlined" label="Preview PDF" onPress={preview} />
        <Button grow saves label="Finish report" onPress={finish} />
      </Row>
    </Column>
  );

  return (
    <Screen
      closes
      title="Review report"
      subtitle={[clientName, draft.isUnsaved() ? 'Not saved yet' : draft.isStored() && 'Draft saved'].filter(Boolean).join(' · ')}
      actions={mayDelete ? <Button iconOnly saves kind="header" icon={mdiDeleteOutline} label="Delete draft" onPress={remove} /> : null}
      footer={footer}
    >
      <Text color="muted">
        The report has each goal’s wording, chart, ratings and actions for the period, and all that was written together with the client.
      </Text>
      <Row top>
        <Field grow name="periodFrom" clearable={false} />
        <Field grow name="periodTo" clearable={false} />
      </Row>
      <Field
        name="entryIds"
        label="Entries to include"
        hint="Entries written together are included by themselves. Those marked “not for the client's copy” never are."
        control={ReviewEntries}
        caseId={start.caseId}
        periodFrom={values.periodFrom}
        periodTo={values.periodTo}
      />
      <Field name="assessment" hint="What has changed, what helped, and what should happen next?" style={{ minHeight: 160 }} />
      <Field name="clientView" hint="As close to their own words as you can, above all where they see it differently." style={{ minHeight: 120 }} />
      <Field name="nextReviewDate" hint="Home announces it two weeks ahead." />
    </Screen>
  );
};

export default ReviewForm;
