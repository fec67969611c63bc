import { useEffect, useState } from 'react';
import Loaded from '../../components/Loaded';
import { useVisit } from '../../queries/together';
import { useIsOffline } from '../../services/connection';
import HandBackDialog from './HandBackDialog';
import LockedScreen from './LockedScreen';
import VisitSteps from './VisitSteps';

/** Opens the visit. If that fails, the worker can still take the device back. */
const Visit = ({ purpose }) => {
  const query = useVisit();
  const [isLeaving, setIsLeaving] = useState(false);
  const { error, refetch } = query;
  const isReconnected = !useIsOffline() && error?.code === 'offline';
  useEffect(() => {
    if (isReconnected) refetch();
  }, [isReconnected, refetch]);

  if (query.data) return <VisitSteps opened={query.data} purpose={purpose} />;
  return (
    <>
      <LockedScreen title="Writing together" onStaff={() => setIsLeaving(true)}>
        <Loaded query={query} />
      </LockedScreen>
      {isLeaving ? <HandBackDialog opening={{ name: 'Case', params: { caseId: purpose.caseId } }} onClose={() => setIsLeaving(false)} /> : null}
    </>
  );
};

export default Visit;
