import { useFormikContext } from 'formik';
import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import { useCaseOptions } from '../../queries/cases';
import { resources } from '../../queries/resources';
import { useColleagueOptions } from '../../queries/users';
import { useRights } from '../../services/signInState';
import { optionsInUse, useMyGroupOptions } from './options';
import SpanFields from './SpanFields';
import WorkFields from './WorkFields';

const AppointmentFields = () => {
  const { values, initialValues: before } = useFormikContext();
  const clients = useCaseOptions(before.caseIds);
  const myGroups = useMyGroupOptions();
  const colleagues = useColleagueOptions(before.participantUserIds);
  const resourceOptions = optionsInUse(resources.useAll().data, before.resourceId);
  const mayBook = can(useRights(), 'booking.start', 'write');

  return (
    <>
      <Field name="title" autoFocus={!before.version} hint="All participants see it, also those who are not on the case." />
      <SpanFields />
      <WorkFields />
      <Field name="caseIds" options={clients} placeholder="None" />
      <Field name="groupId" options={myGroups} placeholder="None" text={values.groupId === before.groupId ? before.groupName : undefined} />
      <Field name="participantUserIds" options={colleagues} />
      <Field name="resourceId" options={resourceOptions} placeholder="None" disabled={!mayBook} />
    </>
  );
};

export default AppointmentFields;
