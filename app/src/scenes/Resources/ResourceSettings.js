import { mdiCarOutline } from '@mdi/js';
import Field from '../../components/forms/Field';
import { resources } from '../../queries/resources';
import RetirableList from '../Calendar/RetirableList';

const ResourceSettings = () => (
  <RetirableList
    title="Resources"
    records={resources}
    icon={mdiCarOutline}
    hint="Add the rooms and vehicles that staff can book."
    retiredHint="A retired resource keeps its bookings and takes no new ones."
  >
    <Field name="kind" hint="For example Room or Vehicle" submits />
  </RetirableList>
);

export default ResourceSettings;
