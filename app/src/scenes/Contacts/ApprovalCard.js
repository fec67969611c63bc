import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Field from '../../components/forms/Field';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import Text from '../../components/Text';
import { contactGrants } from '../../queries/contactGrants';
import { formatInstant } from '../../utils/time';

const wordsFor = (grant) => {
  if (grant?.state === 'requested') return ['Waiting for approval', `You asked: ${formatInstant(grant.updatedAt)}. You will be told the decision.`];
  const decision = (verb) => `${grant.decidedByName} ${verb}${grant.decisionReason ? `: “${grant.decisionReason}”` : '.'}`;
  if (grant?.endedAs === 'declined') return ['Your request was declined', decision('declined it')];
  if (grant?.endedAs === 'revoked') return ['Your approval was revoked', decision('revoked it')];
  return ['Editing needs approval', 'An administrator decides for this case.'];
};

/** Stands in for Edit while the user has no approved grant. */
const ApprovalCard = ({ caseId, grant, note }) => {
  const [isAsking, setIsAsking] = useState(false);
  const [title, detail] = wordsFor(grant);
  const close = () => setIsAsking(false);

  return (
    <Card outlined>
      <Column gap={2} role="status">
        <Text bold>{title}</Text>
        <Text variant="small">{detail}</Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Column>
      {grant?.state === 'requested' ? null : <Button saves kind="outlined" label="Ask for approval" onPress={() => setIsAsking(true)} />}
      {isAsking ? (
        <RecordForm records={contactGrants} defaults={{ caseId }} onSaved={close}>
          <FormDialog title="Ask for approval" saveLabel="Send request" onClose={close}>
            <Text>Once an administrator approves, you can add and change this case's contacts.</Text>
            <Field name="reason" label="Reason (optional)" />
          </FormDialog>
        </RecordForm>
      ) : null}
    </Card>
  );
};

export default ApprovalCard;
