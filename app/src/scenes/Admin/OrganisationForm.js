import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { organisation } from '../../queries/organisation';
import { useRights } from '../../services/signInState';
import PlaceFields from './PlaceFields';

const OrganisationForm = () => (
  <FormScreen title="Organisation" records={organisation} readOnly={!can(useRights(), 'admin.settings', 'write')}>
    <Field name="name" hint="It heads the app and every PDF." />
    <PlaceFields />
    <Field name="idleMinutes" hint="From 1 to 480. A device that is left alone for this long asks for the password. Unsaved text is kept." />
  </FormScreen>
);

export default OrganisationForm;
