import { unlockForm } from '../../../../common/accountForms.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import OfflineBanner from '../../components/OfflineBanner';
import Text from '../../components/Text';
import { unlockDevice } from '../../queries/deviceLock';

// Browsers ignore "off" on a password, but offer no saved one for a one-time code. The data attributes speak to password managers.
const withoutAutofill = {
  autoComplete: 'one-time-code',
  importantForAutofill: 'no',
  contextMenuHidden: true,
  dataSet: { '1pIgnore': 'true', lpignore: 'true', bwignore: 'true' },
};

/** Asks for the worker's password. The other properties are `unlockDevice`'s options, such as `opening`. */
const HandBackDialog = ({ warning, onClose, ...options }) => (
  <Form {...unlockForm} initialValues={{ password: '' }} onSubmit={({ password }) => unlockDevice(password, options)}>
    <Dialog
      title="For staff"
      onClose={onClose}
      actions={
        <>
          <Button kind="outlined" label="Cancel" onPress={onClose} />
          <SubmitButton label="Unlock" />
        </>
      }
    >
      <Text>Enter your password to take the device back. Five wrong tries sign it out.</Text>
      {warning ? <Banner role="alert" message={warning} /> : null}
      <Field name="password" autoFocus submits {...withoutAutofill} />
      <OfflineBanner />
      <FormProblem />
    </Dialog>
  </Form>
);

export default HandBackDialog;
