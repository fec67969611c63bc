import { mdiDraw } from '@mdi/js';
import dayjs from 'dayjs';
import { useState } from 'react';
import { proofEntity } from '../../../../common/entities/calendar.js';
import { limits } from '../../../../common/limits.js';
import { countOf } from '../../../../common/text.js';
import { validate } from '../../../../common/validation.js';
import { periodProblems, totalMinutesOf } from '../../../../common/workingTime.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CalendarInput from '../../components/inputs/CalendarInput';
import Labelled from '../../components/inputs/Labelled';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { handOverForSigning } from '../../queries/proofs';
import { submitTime, timeRecords } from '../../queries/timeRecords';
import { dateOf, today } from '../../utils/time';
import SavedPasswordWarning from '../Together/SavedPasswordWarning';
import ProofRecords from './ProofRecords';

const periodSchema = proofEntity.createSchema.pick({ periodFrom: true, periodTo: true });

const firstOfMonth = (date) => dayjs(date).format('YYYY-MM-01');

/** The case's submitted time in a period, and the way to have it signed. Until a period is chosen it covers all that is still unproved. */
const NewProof = ({ caseId, clientName, initialPeriod }) => {
  const [chosen, setChosen] = useState(initialPeriod);
  const oldest = timeRecords.usePages({ caseId, state: 'submitted', limit: 1 }).data;
  const firstDay = oldest?.[0]?.start < Date.now() ? dateOf(oldest[0].start) : today();
  const period = chosen ?? { periodFrom: firstOfMonth(firstDay), periodTo: today() };
  const problems = validate(periodSchema, period, proofEntity.fields).problems ?? periodProblems(period);
  const query = timeRecords.useAll({ caseId, ...period }, { enabled: !problems });

  const renderRecords = (all) => {
    const records = all.filter(({ state }) => state === 'submitted');
    const open = all.filter(({ state }) => state === 'open');
    const isTooLong = records.length > limits.listItems;
    return (
      <>
        {open.length ? (
          <Banner
            tone="grey"
            message={`Left out: ${countOf(open.length, 'record')} of yours that you have not submitted.`}
            action={<Button small saves kind="outlined" label="Submit" onPress={() => submitTime(open)} />}
          />
        ) : null}
        {isTooLong ? <Banner message={`A proof holds up to ${limits.listItems} records. Choose a shorter period.`} /> : null}
        {records.length ? null : <Card children={<Text color="muted">No submitted time is waiting for a proof in this period.</Text>} />}
        {records.length && !isTooLong ? (
          <>
            <ProofRecords records={records} totalMinutes={totalMinutesOf(records)} />
            <SavedPasswordWarning />
            <Button saves icon={mdiDraw} label="Hand over for signing" onPress={() => handOverForSigning({ caseId, clientName, period, records })} />
            <Text variant="small">The device locks until you enter your password.</Text>
          </>
        ) : null}
      </>
    );
  };

  return (
    <Section title="New proof">
      <Row top>
        {['periodFrom', 'periodTo'].map((key) => (
          <Labelled grow key={key} label={proofEntity.fields[key].label} error={problems?.[key]}>
            <CalendarInput
              label={proofEntity.fields[key].label}
              value={period[key]}
              invalid={Boolean(problems?.[key])}
              onChange={(date) => setChosen({ ...period, [key]: date })}
            />
          </Labelled>
        ))}
      </Row>
      {problems ? null : <Loaded query={query}>{renderRecords}</Loaded>}
    </Section>
  );
};

export default NewProof;
