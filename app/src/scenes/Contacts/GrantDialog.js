import { useState } from 'react';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import PickerDialog from '../../components/inputs/PickerDialog';
import Text from '../../components/Text';
import { contactGrants } from '../../queries/contactGrants';
import { toast } from '../../services/dialogs';
import { useCaseChoice } from './useCaseChoice';

/** Approves workers who have not asked: first the case, then who of its staff. */
const GrantDialog = ({ onClose }) => {
  const { cases, options, onSearch } = useCaseChoice();
  const [theCase, setTheCase] = useState();
  const [userIds, setUserIds] = useState([]);

  if (!theCase) {
    // A picker closes after a choice as well as on Cancel, and only Cancel ends this dialog.
    let hasChosen = false;
    const choose = (caseId) => {
      hasChosen = true;
      setTheCase(cases.find(({ id }) => id === caseId));
    };
    return <PickerDialog label="For which case?" options={options} onSearch={onSearch} onChange={choose} onClose={() => hasChosen || onClose()} />;
  }

  const staff = (theCase.members ?? []).filter(({ active }) => active);
  const approve = async () => {
    for (const userId of userIds) await contactGrants.create({ caseId: theCase.id, userId });
    toast('Approved.');
    onClose();
  };
  return (
    <Dialog
      title={`Who may edit the contacts of ${theCase.clientName ?? 'this case'}?`}
      onClose={onClose}
      actions={
        <>
          <Button kind="outlined" label="Cancel" onPress={onClose} />
          <Button saves label="Approve" disabled={!userIds.length} onPress={approve} />
        </>
      }
    >
      {staff.length ? (
        <Chips multiple label="Staff" options={optionsOf(staff)} value={userIds} onChange={setUserIds} />
      ) : (
        <Text>Nobody is on this case yet. Assign a worker first.</Text>
      )}
    </Dialog>
  );
};

export default GrantDialog;
