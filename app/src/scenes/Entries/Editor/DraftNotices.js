import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { notices } from './notices';
import { withValues } from './withValues';

// A field's problem is among the form's errors, and being offline or signed out shows elsewhere.
const failureOf = ({ error }) => (error && !error.fields && error.code !== 'offline' && error.status !== 401 ? error.message : null);

// The text's own error is under the text.
const DraftNotices = ({ draft, errors: { text, ...otherErrors } }) => {
  const notice = draft.state.useValue((state) => state.notice);
  const problem = draft.state.useValue(failureOf) ?? Object.values(otherErrors).join(' ');
  const dismiss = <Button small kind="text" label="OK" onPress={draft.dismissNotice} style={{ flexShrink: 0 }} />;
  return (
    <>
      {notice ? <Banner role="alert" tone="green" message={notices[notice]} action={dismiss} /> : null}
      {problem ? <Banner role="alert" message={`Not saved. ${problem}`} /> : null}
    </>
  );
};

export default withValues([], DraftNotices);
