import { mdiLockOutline, mdiTrashCanOutline } from '@mdi/js';
import { HOUR } from '../../../../common/dates.js';
import { timeRecordEntity } from '../../../../common/entities/calendar.js';
import { can, canRemove } from '../../../../common/rights.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { useCaseOptions } from '../../queries/cases';
import { timeRecords } from '../../queries/timeRecords';
import { confirm } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import { usualHourOn } from '../../utils/spans';
import { dateOf, today } from '../../utils/time';
import SpanFields from '../Calendar/SpanFields';
import WorkFields from '../Calendar/WorkFields';

// Time is recorded afterwards, so today's starts out as the last full hour.
const usualSpanOn = (date = today()) => {
  const { start, end } = usualHourOn(date);
  return date === today() ? { start: start - 2 * HOUR, end: end - 2 * HOUR } : { start, end };
};

const TimeRecordForm = ({ navigation, route }) => {
  const { recordId, date } = route.params ?? {};
  const rights = useRights();
  const { state, caseId } = timeRecords.useOne(recordId).data ?? {};
  const clients = useCaseOptions([caseId]);
  const isProved = state === 'proved';

  const remove = async (form) => {
    if (!(await confirm({ title: 'Delete this time record?', action: 'Delete', danger: true }))) return;
    form.resetForm();
    await timeRecords.remove(recordId);
    navigation.goBack();
  };

  return (
    <FormScreen
      title={recordId ? 'Time record' : 'Add time'}
      records={timeRecords}
      id={recordId}
      defaults={usualSpanOn(date)}
      readOnly={isProved || !can(rights, timeRecordEntity, 'write')}
      onSaved={({ start }) => navigation.popTo('Time', { date: dateOf(start) })}
    >
      {(form) => (
        <>
          {isProved ? (
            <Banner tone="grey" icon={mdiLockOutline} message="This time is part of a signed proof of service, so it cannot be changed." />
          ) : null}
          {state === 'submitted' ? <Banner tone="grey" message="This time is submitted. If you change it, submit it again." /> : null}
          <SpanFields />
          <WorkFields />
          <Field name="caseId" options={clients} placeholder={form.values.caseId ? 'A case that you are not on' : 'None'} />
          {recordId && !isProved && canRemove(rights, timeRecordEntity) ? (
            <Button
              saves
              kind="dangerText"
              icon={mdiTrashCanOutline}
              label="Delete"
              onPress={() => remove(form)}
              style={{ alignSelf: 'flex-start' }}
            />
          ) : null}
        </>
      )}
    </FormScreen>
  );
};

export default TimeRecordForm;
