import { mdiFileSign } from '@mdi/js';
import { can } from '../../../../common/rights.js';
import Empty from '../../components/Empty';
import Picker from '../../components/inputs/Picker';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { cases } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import { useClientOptions } from '../Calendar/options';
import EarlierProofs from './EarlierProofs';
import NewProof from './NewProof';

const Proofs = ({ navigation, route }) => {
  const { caseId: chosenId, periodFrom, periodTo } = route.params ?? {};
  const rights = useRights();
  const options = useClientOptions();
  const maySign = can(rights, 'proof.signaturePath', 'write') && can(rights, 'timeRecord.state', 'write');

  const renderProofs = (mine) => {
    const theCase = chosenId || mine.length > 1 ? mine.find(({ id }) => id === chosenId) : mine[0];
    if (!mine.length) return <Empty icon={mdiFileSign} message="No cases assigned yet." hint="An administrator can add you." />;
    return (
      <>
        <Picker
          label="Case"
          placeholder="Choose a case"
          options={options}
          value={theCase?.id}
          onChange={(caseId) => navigation.setParams({ caseId })}
        />
        {theCase && maySign && theCase.status !== 'closed' ? (
          <NewProof key={theCase.id} caseId={theCase.id} clientName={theCase.clientName} initialPeriod={periodFrom && { periodFrom, periodTo }} />
        ) : null}
        {theCase ? <EarlierProofs caseId={theCase.id} /> : <Empty icon={mdiFileSign} message="Choose a case to see its time and its proofs." />}
      </>
    );
  };

  return (
    <Screen title="Proofs of service">
      <Loaded query={cases.useAll()}>{renderProofs}</Loaded>
    </Screen>
  );
};

export default Proofs;
