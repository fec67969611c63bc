import { mdiAlertCircleOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import Loaded from '../../components/Loaded';
import { storeProof } from '../../queries/proofs';

/** Stores a proof that the client has just signed. The signature stays here until that has worked, or has been refused. */
const StoringProof = ({ signedProof }) => {
  const navigation = useNavigation();
  const { mutate, error } = useMutation({ mutationFn: storeProof });
  const isRefused = [400, 403, 404, 409].includes(error?.status);
  const { caseId, periodFrom, periodTo } = signedProof;
  useEffect(() => mutate(signedProof), [mutate, signedProof]);
  useLeaveGuard(!isRefused);

  if (!error) return <Loaded query={{}} />;
  return (
    <Empty icon={mdiAlertCircleOutline} message={isRefused ? 'No proof was made.' : 'The signature is not saved yet.'} hint={error.message}>
      {isRefused ? (
        <Button label="Show the time as it is now" onPress={() => navigation.replace('Proofs', { caseId, periodFrom, periodTo })} />
      ) : (
        <Button saves label="Try again" onPress={() => mutate(signedProof)} />
      )}
    </Empty>
  );
};

export default StoringProof;
