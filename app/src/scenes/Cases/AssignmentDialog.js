import { memberForm } from '../../../../common/caseForms.js';
import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormDialog from '../../components/forms/FormDialog';
import { assign } from '../../queries/cases';
import { useColleagueOptions } from '../../queries/users';
import { useRights } from '../../services/signInState';

/** Puts a colleague on a case, or changes the last day of the `member` who is on it. */
const AssignmentDialog = ({ theCase, member, onClose }) => {
  const colleagues = useColleagueOptions().filter(({ value }) => !theCase.memberUserIds.includes(value));
  const mayApprove = can(useRights(), 'admin.approvals', 'write');
  const save = async (assignment) => {
    await assign(theCase.id, assignment);
    onClose();
  };

  return (
    <Form {...memberForm} initialValues={{ userId: member?.id, until: member?.until }} onSubmit={save}>
      <FormDialog title={member?.name ?? 'Assign a colleague'} saveLabel={member ? 'Save' : 'Assign'} onClose={onClose}>
        {member ? null : <Field name="userId" options={colleagues} hint="They see the whole file at once." />}
        <Field name="until" hint="Access ends by itself after this day. Leave it empty for no end." />
        {mayApprove && !member ? <Field name="approveContactEditing" /> : null}
      </FormDialog>
    </Form>
  );
};

export default AssignmentDialog;
