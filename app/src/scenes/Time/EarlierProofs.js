import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '../../../../common/workingTime.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Section from '../../components/Section';
import { proofs } from '../../queries/proofs';
import { describePeriod } from './describeTime';
import ProofTag from './ProofTag';

const EarlierProofs = ({ caseId }) => {
  const navigation = useNavigation();
  const query = proofs.usePages({ caseId });

  const renderRow = (proof) => (
    <ListRow
      key={proof.id}
      title={describePeriod(proof) || 'Proof of service'}
      subtitle={proof.totalMinutes === undefined ? null : formatMinutes(proof.totalMinutes)}
      right={<ProofTag proof={proof} />}
      onPress={() => navigation.navigate('Proof', { proofId: proof.id })}
    />
  );

  return (
    <Section title="Signed proofs">
      <Loaded query={query}>{(all) => <Card rows>{all.length ? all.map(renderRow) : <ListRow title="None yet." />}</Card>}</Loaded>
      {query.hasMore ? <Button kind="text" label="Show earlier proofs" onPress={query.loadMore} /> : null}
    </Section>
  );
};

export default EarlierProofs;
