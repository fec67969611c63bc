import { entryEntity } from '../../../../../common/entities/entries.js';
import { canRead, canWrite } from '../../../../../common/rights.js';
import Card from '../../../components/Card';
import { useRights } from '../../../services/signInState';
import EntryAttachments from '../../Files/EntryAttachments';
import EntryGoals from '../../Goals/EntryGoals';
import { fileOf } from '../describeEntry';
import SwitchRow from '../SwitchRow';
import ParticipantsRow from './ParticipantsRow';
import WhenRow from './WhenRow';
import { withValues } from './withValues';

const keys = ['occurredAt', 'clientParticipated', 'participants', 'goalIds', 'goalRatings', 'attachmentIds', 'significant', 'notForClient'];

/** Everything about an entry but its words. An amendment has only attachments of its own. */
const DraftDetails = ({ draft, ...values }) => {
  const rights = useRights();
  const wasWrittenTogether = draft.state.useValue(({ stored }) => Boolean(stored?.writtenTogether));
  const { caseId, amendsId } = draft.place;
  const file = fileOf(draft.place);
  const shows = (key) => canRead(rights, entryEntity, key);
  const takes = (key) => canWrite(rights, entryEntity, key);
  const control = (key) => ({ value: values[key], onChange: (value) => draft.change({ [key]: value }), disabled: !takes(key) });
  const switches = { values, onChange: draft.change };

  const attachments = takes('attachmentIds') ? (
    <EntryAttachments {...file} attachmentIds={values.attachmentIds} onChange={control('attachmentIds').onChange} />
  ) : null;
  if (amendsId) return <Card rows>{attachments}</Card>;
  return (
    <Card rows>
      {shows('occurredAt') ? <WhenRow {...control('occurredAt')} /> : null}
      <SwitchRow name="clientParticipated" disabled={wasWrittenTogether} {...switches} />
      {shows('participants') ? <ParticipantsRow file={file} {...control('participants')} /> : null}
      {caseId && takes('goalIds') ? (
        <EntryGoals
          caseId={caseId}
          goalIds={values.goalIds}
          goalRatings={values.goalRatings}
          canRate={takes('goalRatings')}
          onChange={draft.change}
        />
      ) : null}
      {attachments}
      <SwitchRow name="significant" {...switches} />
      {caseId ? <SwitchRow name="notForClient" {...switches} /> : null}
    </Card>
  );
};

export default withValues(keys, DraftDetails);
