import Column from '../../components/Column';
import Field from '../../components/forms/Field';
import ApprovalCard from './ApprovalCard';
import LikelyDuplicates from './LikelyDuplicates';
import { useContactRights } from './useContactRights';

const ContactFields = ({ values, isNew }) => {
  const { grant, mayAsk } = useContactRights(values.caseId, values.caseStatus);
  return (
    <>
      {mayAsk ? (
        <ApprovalCard caseId={values.caseId} grant={grant} note="What you typed stays here, and can be saved once you are approved." />
      ) : null}
      <Field name="name" autoFocus={isNew && !values.name} autoCapitalize="words" />
      <Field name="role" placeholder="Mother, class teacher, doctor …" />
      <Field name="phone" />
      {isNew ? <LikelyDuplicates values={values} /> : null}
      <Field name="secondPhone" />
      <Field name="callingRestriction" hint="Shown before every call, such as “No voice messages”." />
      <Field name="organisation" />
      <Field name="email" />
      <Field name="address" />
      <Column gap={0}>
        <Field name="guardian" />
        <Field name="emergency" />
        <Field name="confidential" detail="Left out of the client's copy of the file" />
      </Column>
      <Field name="notes" />
    </>
  );
};

export default ContactFields;
