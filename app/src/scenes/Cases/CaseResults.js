import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { useMyCases } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import CaseRow from './CaseRow';

const CaseResults = ({ search }) => {
  const query = useMyCases({ q: search, limit: 6 }, { keepPrevious: true, enabled: can(useRights(), 'case.clientName') });
  if (!query.data?.length) return null;
  return (
    <Section title="Cases">
      {query.data.map((theCase) => (
        <CaseRow key={theCase.id} theCase={theCase} search={search} />
      ))}
      {query.hasMore ? <Button kind="text" label="Show more cases" onPress={query.loadMore} /> : null}
    </Section>
  );
};

export default CaseResults;
