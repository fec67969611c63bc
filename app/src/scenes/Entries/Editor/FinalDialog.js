import { isBlank } from '../../../../../common/text.js';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Dialog from '../../../components/Dialog';
import ListRow from '../../../components/ListRow';
import OfflineBanner from '../../../components/OfflineBanner';
import Text from '../../../components/Text';
import { formatInstant } from '../../../utils/time';
import { joinParts, typeLabelOf } from '../describeEntry';
import { useNotableCases } from './useNotableCases';

/** Shows whose file an entry goes into, before it cannot be taken back. */
const FinalDialog = ({ draft, fileName, busy, onConfirm, onClose }) => {
  const values = draft.read();
  const notable = useNotableCases(draft);
  const hasNote = ({ id }) => values.caseNotes.some(({ caseId, text }) => caseId === id && !isBlank(text));
  const kind = draft.place.amendsId ? 'Amendment' : joinParts(typeLabelOf(values), values.occurredAt && formatInstant(values.occurredAt));
  const actions = (
    <>
      <Button kind="outlined" label="Keep editing" disabled={busy} onPress={onClose} />
      <Button saves label="Save as final" busy={busy} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title="Save in this file?" onClose={busy ? () => {} : onClose} actions={actions}>
      <Card rows>
        <ListRow bold left={<Avatar name={fileName} />} title={fileName} subtitle={kind} />
        {notable.filter(hasNote).map(({ id, clientName }) => (
          <ListRow key={id} bold left={<Avatar name={clientName} />} title={clientName} subtitle="Individual note" />
        ))}
      </Card>
      <Text color="muted">Colleagues see it at once. After that it can be amended, but not edited or deleted.</Text>
      <OfflineBanner />
    </Dialog>
  );
};

export default FinalDialog;
