import { audiences } from '../../../../common/caseExport.js';
import { can } from '../../../../common/rights.js';
import CalendarInput from '../../components/inputs/CalendarInput';
import Labelled from '../../components/inputs/Labelled';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useRights } from '../../services/signInState';

const audienceOptions = Object.entries(audiences).map(([value, label]) => ({ value, label }));

const explanations = {
  staff: 'Everything that you can read: the header with warnings and summary, contacts, goals, final entries and a list of files.',
  client: 'For handing to the client. Check below what is left out, and untick whatever else they should not get.',
};

const dayLabels = { from: 'First day', to: 'Last day' };

const ExportOptions = ({ choice, problems = {}, onChange }) => {
  const hasPeriod = can(useRights(), 'entry.occurredAt');
  return (
    <>
      <PillTabs
        onSheet
        fill
        label="Who it is for"
        options={audienceOptions}
        value={choice.audience}
        onChange={(audience) => onChange({ audience })}
      />
      <Text color="muted">{explanations[choice.audience]}</Text>
      {hasPeriod ? (
        <>
          <Row top gap={10}>
            {Object.entries(dayLabels).map(([key, label]) => (
              <Labelled key={key} grow label={label} error={problems[key]}>
                <CalendarInput
                  clearable
                  label={label}
                  value={choice[key]}
                  invalid={Boolean(problems[key])}
                  onChange={(date) => onChange({ [key]: date ?? undefined })}
                />
              </Labelled>
            ))}
          </Row>
          <Text variant="small">Leave the days empty for the whole file.</Text>
        </>
      ) : null}
    </>
  );
};

export default ExportOptions;
