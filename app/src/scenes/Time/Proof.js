import { mdiCheck, mdiFilePdfBox } from '@mdi/js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Signature from '../../components/Signature';
import Text from '../../components/Text';
import { cases } from '../../queries/cases';
import { proofs, useUnstoredProof } from '../../queries/proofs';
import { openDocument } from '../../services/files';
import { useRights } from '../../services/signInState';
import { formatInstant } from '../../utils/time';
import { describePeriod } from './describeTime';
import ProofRecords from './ProofRecords';
import ProofTag from './ProofTag';
import StoringProof from './StoringProof';

const renderProof = (proof) => {
  const { records = [], totalMinutes, signature, signedAt, confirmedByName, confirmedAt } = proof;
  return (
    <>
      <Row spread>
        <Text bold>{describePeriod(proof)}</Text>
        <ProofTag proof={proof} />
      </Row>
      <ProofRecords records={records} totalMinutes={totalMinutes} />
      <Section title="Signature">
        <Card outlined>
          {signature ? <Signature strokes={signature} label="The client's signature" style={{ maxWidth: 320 }} /> : null}
          {signedAt ? <Text variant="small">Signed · {formatInstant(signedAt)}</Text> : null}
          {confirmedAt ? <Text variant="small" children={`Confirmed by ${confirmedByName} · ${formatInstant(confirmedAt)}`} /> : null}
        </Card>
      </Section>
    </>
  );
};

const Proof = ({ route }) => {
  const { proofId } = route.params;
  const rights = useRights();
  const unstored = useUnstoredProof(proofId);
  const query = proofs.useOne(proofId, { enabled: !unstored });
  const clientName = cases.useOne(query.data?.caseId).data?.clientName;
  const mayConfirm = query.data?.state === 'signed' && can(rights, 'proof.state', 'write') && can(rights, 'proof.confirmedBy', 'write');

  return (
    <Screen
      title="Proof of service"
      subtitle={clientName}
      actions={query.data ? <Button kind="header" icon={mdiFilePdfBox} label="PDF" onPress={() => openDocument(`/proofs/${proofId}/pdf`)} /> : null}
      footer={mayConfirm ? <Button saves grow icon={mdiCheck} label="Confirm proof" onPress={() => proofs.act(proofId, 'confirm')} /> : null}
    >
      {unstored ? <StoringProof signedProof={unstored} /> : <Loaded query={query}>{renderProof}</Loaded>}
    </Screen>
  );
};

export default Proof;
