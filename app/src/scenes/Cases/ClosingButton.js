import { mdiArchiveArrowUpOutline, mdiArchiveOutline } from '@mdi/js';
import Button from '../../components/Button';
import { cases, countDrafts, nameOfCase } from '../../queries/cases';
import { confirm } from '../../services/dialogs';
import { isClosed } from './caseRights';
import { draftsOnClosing } from './draftsNote';

const close = async (theCase) => {
  const drafts = draftsOnClosing(await countDrafts({ caseId: theCase.id }));
  const message = `The file of ${nameOfCase(theCase)} becomes read-only until someone reopens it. ${drafts}`;
  if (await confirm({ title: 'Close this case?', message, action: 'Close case' })) await cases.patch(theCase, { status: 'closed' });
};

const ClosingButton = ({ theCase }) =>
  isClosed(theCase) ? (
    <Button saves kind="outlined" icon={mdiArchiveArrowUpOutline} label="Reopen case" onPress={() => cases.patch(theCase, { status: 'open' })} />
  ) : (
    <Button saves kind="outlined" icon={mdiArchiveOutline} label="Close case" onPress={() => close(theCase)} />
  );

export default ClosingButton;
