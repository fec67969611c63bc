import { limits } from '../../../../common/limits.js';
import Banner from '../../components/Banner';
import Column from '../../components/Column';
import { useLikelyDuplicates } from '../../queries/contacts';
import { useDebounced } from '../../utils/useDebounced';
import PersonRow from './PersonRow';

const PAUSE_MS = 300;

const LikelyDuplicates = ({ values }) => {
  const name = useDebounced(values.name?.slice(0, limits.name), PAUSE_MS);
  const phone = useDebounced(values.phone?.slice(0, limits.name), PAUSE_MS);
  const duplicates = useLikelyDuplicates({ caseId: values.caseId, name, phone }).filter(({ id }) => id !== values.id);
  if (!duplicates.length) return null;

  const where = duplicates.every(({ archived }) => archived) ? "this case's archived contacts" : "this case's contacts";
  return (
    <Column>
      <Banner role="status" tone="grey" message={`This person may already be among ${where}.`} />
      {duplicates.map((contact) => (
        <PersonRow key={contact.id} person={contact} />
      ))}
    </Column>
  );
};

export default LikelyDuplicates;
