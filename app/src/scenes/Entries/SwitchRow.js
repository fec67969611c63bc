import { mdiAccountCheckOutline, mdiEyeOffOutline, mdiStarOutline } from '@mdi/js';
import { entryEntity } from '../../../../common/entities/entries.js';
import { canRead, canWrite } from '../../../../common/rights.js';
import ListRow from '../../components/ListRow';
import { useRights } from '../../services/signInState';

const icons = { clientParticipated: mdiAccountCheckOutline, significant: mdiStarOutline, notForClient: mdiEyeOffOutline };

/** A yes-or-no field of an entry, which a tap turns over. It is hidden or disabled by the user's rights. */
const SwitchRow = ({ name, values, onChange, disabled }) => {
  const rights = useRights();
  if (!canRead(rights, entryEntity, name)) return null;
  const { label } = entryEntity.fields[name];
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={values[name]}
      icon={icons[name]}
      title={label}
      value={values[name] ? 'Yes' : 'No'}
      disabled={Boolean(disabled) || !canWrite(rights, entryEntity, name)}
      onPress={() => onChange({ [name]: !values[name] })}
    />
  );
};

export default SwitchRow;
