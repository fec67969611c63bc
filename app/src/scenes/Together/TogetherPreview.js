import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { entries } from '../../queries/entries';
import { useOffer } from '../../queries/together';
import PreviewForm from './PreviewForm';

/** What the client will see, before the device is handed over. It starts from a `caseId` or from the `entryId` of a draft. */
const TogetherPreview = ({ route: { params = {} } }) => {
  const draft = entries.useOne(params.entryId, { staleTime: 0 });
  const caseId = params.entryId ? draft.data?.caseId : params.caseId;
  const offer = useOffer(caseId);
  // A visit may begin before its appointment does.
  const occurredAt = Number(params.occurredAt) < Date.now() ? Number(params.occurredAt) : undefined;
  if (offer.data) return <PreviewForm offer={offer.data} caseId={caseId} draft={draft.data} occurredAt={occurredAt} />;
  return (
    <Screen closes title="Write together">
      <Loaded query={caseId ? offer : { ...draft, data: undefined }} />
    </Screen>
  );
};

export default TogetherPreview;
