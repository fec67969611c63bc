import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/forms/Field';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { cases, nameOfCase } from '../../queries/cases';
import { groups } from '../../queries/groups';
import { useRights } from '../../services/signInState';
import { mayAdminister } from './caseRights';
import { groupsOf } from './describeCase';
import { offerStaffOfGroups } from './offerAssignments';

const CaseGroups = ({ theCase }) => {
  const rights = useRights();
  const mayEdit = mayAdminister(rights) && can(rights, 'case.groupIds', 'write');
  const options = optionsOf(groups.useAll(undefined, { enabled: mayEdit }).data ?? []);
  const [edited, setEdited] = useState(null);
  if (!theCase.groups || !(theCase.groups.length || options.length)) return null;

  const close = () => setEdited(null);
  const saved = (record) => {
    close();
    return offerStaffOfGroups(record, edited.groupIds);
  };
  const edit = <Button small kind="text" label="Edit" aria-label="Edit the groups" onPress={() => setEdited(theCase)} />;

  return (
    <Section title="Groups" action={mayEdit ? edit : null}>
      <Card>{theCase.groups.length ? <Text>{groupsOf(theCase)}</Text> : <Text color="muted">In no group.</Text>}</Card>
      {edited ? (
        <RecordForm records={cases} record={edited} onSaved={saved}>
          <FormDialog title={nameOfCase(theCase)} onClose={close}>
            <Field name="groupIds" control={Chips} multiple options={options} />
          </FormDialog>
        </RecordForm>
      ) : null}
    </Section>
  );
};

export default CaseGroups;
