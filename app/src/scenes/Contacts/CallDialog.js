import { mdiCheck, mdiContentCopy, mdiPhone } from '@mdi/js';
import { useState } from 'react';
import { entryEntity } from '../../../../common/entities/entries.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { navigationRef } from '../../navigation/navigationRef';
import { copyText, dial, mayHavePhone } from '../../services/dialler';
import { useRights } from '../../services/signInState';
import { formatTime } from '../../utils/time';
import { callState } from './calling';
import CallingRestriction from './CallingRestriction';

const close = () => callState.set(null);

/** Waits behind the dialler to offer "Document this call". Without a phone it shows the number for copying. */
const CallDialog = () => {
  const call = callState.useValue();
  const rights = useRights();
  const [copied, setCopied] = useState();
  if (!call) return null;

  const { person, phone, toDial, startedAt, wasDialled } = call;
  const mayDocument = person.isMember && person.caseStatus !== 'closed' && can(rights, entryEntity, 'write');
  const documentCall = () => {
    close();
    const participant = person.kind === 'client' ? { clientParticipated: 'true' } : { contactId: person.id };
    navigationRef.navigate('EntryEditor', { caseId: person.caseId, occurredAt: String(startedAt), ...participant });
  };
  const copy = () => copyText(phone).then(() => setCopied(call));

  return (
    <Dialog
      title={`${wasDialled ? 'Your call with' : 'Call'} ${person.name ?? 'this person'}`}
      onClose={close}
      actions={
        <>
          <Button kind="outlined" label="Close" onPress={close} />
          {mayDocument ? <Button label="Document this call" onPress={documentCall} /> : null}
        </>
      }
    >
      {wasDialled ? null : <CallingRestriction contact={person} />}
      <Card>
        <Row spread wrap>
          <Text variant="heading" selectable>
            {phone}
          </Text>
          {copyText ? (
            <Button kind="text" icon={copied === call ? mdiCheck : mdiContentCopy} label={copied === call ? 'Copied' : 'Copy'} onPress={copy} />
          ) : null}
        </Row>
        {wasDialled ? <Text variant="small">Started at {formatTime(startedAt)}</Text> : null}
        {!wasDialled && mayHavePhone() ? <Text variant="small">This device cannot make calls. Hold the number to copy it.</Text> : null}
      </Card>
      {mayHavePhone() ? null : <Button kind="text" icon={mdiPhone} label="Call with an app on this computer" onPress={() => dial(toDial)} />}
    </Dialog>
  );
};

export default CallDialog;
