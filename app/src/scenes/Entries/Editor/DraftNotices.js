import Banner from '../../../components/Banner';
import Button from '../../../components/Button';

const notices = {
  merged: 'This draft was also changed on another device. Both texts are kept here: please read them over.',
  continued: 'This entry was made final without your latest words. Your text goes on here as a new draft.',
};

// The text's own error is under the text, and being offline has its own banner.
const messageOf = (error) => {
  if (!error || error.code === 'offline' || error.status === 401) return null;
  const { text, ...others } = error.fields ?? { all: error.message };
  return Object.values(others).join(' ');
};

const DraftNotices = ({ draft }) => {
  const notice = draft.state.useValue((state) => state.notice);
  const problem = draft.state.useValue(({ error }) => messageOf(error));
  const dismiss = <Button small kind="text" label="OK" onPress={draft.dismissNotice} style={{ flexShrink: 0 }} />;
  return (
    <>
      {notice ? <Banner role="alert" tone="green" message={notices[notice]} action={dismiss} /> : null}
      {problem ? <Banner role="alert" message={`Not saved. ${problem}`} /> : null}
    </>
  );
};

export default DraftNotices;
