import { audiences } from '../../../../common/caseExport.js';
import { can } from '../../../../common/rights.js';
import PeriodInputs from '../../components/inputs/PeriodInputs';
import PillTabs from '../../components/PillTabs';
import Text from '../../components/Text';
import { useRights } from '../../services/signInState';

const audienceOptions = Object.entries(audiences).map(([value, label]) => ({ value, label }));

const explanations = {
  staff: 'Everything that you can read: the header with warnings and summary, contacts, goals, final entries and a list of files.',
  client: 'For handing to the client. Check below what is left out, and untick whatever else they should not get.',
};

const ExportOptions = ({ choice, problems, onChange }) => {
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
          <PeriodInputs clearable period={choice} problems={problems} onChange={onChange} />
          <Text variant="small">Leave the days empty for the whole file.</Text>
        </>
      ) : null}
    </>
  );
};

export default ExportOptions;
