import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { optionsOf } from '../../components/inputs/choosing';
import { cases } from '../../queries/cases';
import { useContactEditing } from '../../queries/contactGrants';
import { groups } from '../../queries/groups';
import { useColleagueOptions } from '../../queries/users';
import { offerStaffOfGroups } from './offerAssignments';
import OwnFields from './OwnFields';

const Placement = () => {
  const groupOptions = optionsOf(groups.useAll().data ?? []);
  return (
    <>
      <Field name="memberUserIds" options={useColleagueOptions()} hint="Only these people can read and write in the file." />
      {groupOptions.length ? <Field name="groupIds" options={groupOptions} /> : null}
    </>
  );
};

const StoredPhone = ({ caseId }) => {
  const { mayEdit, needsApproval } = useContactEditing(caseId);
  return (
    <Field name="phone" disabled={!mayEdit} hint={needsApproval ? "Changing it needs approval. Ask for it under the case's Contacts." : undefined} />
  );
};

const CaseForm = ({ navigation, route }) => {
  const caseId = route.params?.caseId;
  const saved = (theCase) => {
    navigation.goBack();
    return caseId ? undefined : offerStaffOfGroups(theCase);
  };

  return (
    <FormScreen title={caseId ? 'Edit case' : 'New case'} records={cases} id={caseId} defaults={{ customFields: {} }} onSaved={saved}>
      <Field name="clientName" autoFocus={!caseId} autoCapitalize="words" autoCorrect={false} />
      {caseId ? null : <Placement />}
      <Field name="birthDate" />
      {caseId ? <StoredPhone caseId={caseId} /> : <Field name="phone" />}
      <Field name="address" hint="For home visits." style={{ minHeight: 72 }} />
      <OwnFields />
    </FormScreen>
  );
};

export default CaseForm;
