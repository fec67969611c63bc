import { mdiCheck } from '@mdi/js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { entries } from '../../queries/entries';
import { finaliseAsShown } from '../../queries/together';
import ClientVoice from './ClientVoice';

/** Where the worker lands after taking the device back: the entry as the client left it, ready to be made final. */
const TogetherReview = ({ navigation, route: { params } }) => {
  const query = entries.useOne(params.entryId);
  const { data: entry } = query;
  const isFinal = entry?.state === 'final';
  const openFile = () => navigation.replace('Case', { caseId: entry.caseId });

  const footer = isFinal ? (
    <>
      <Button kind="outlined" label="Add my view" onPress={() => navigation.replace('EntryEditor', { caseId: entry.caseId, followsId: entry.id })} />
      <Button grow label="Back to the file" onPress={openFile} />
    </>
  ) : (
    <>
      <Button grow saves label="Save as final" onPress={() => finaliseAsShown(entry)} />
      <Button kind="outlined" label="Keep as draft" onPress={openFile} />
    </>
  );
  const whose = entry?.clientName ? `${entry.clientName}'s file` : 'the file';
  const message = isFinal ? `Saved in ${whose}.` : `Save it as it is, into ${whose}. Your own view goes into a separate, linked entry afterwards.`;

  return (
    <Screen overline={entry?.clientName} title="Written together" footer={entry && footer}>
      <Loaded query={query}>
        {() => (
          <>
            <Banner role="status" tone="green" icon={isFinal ? mdiCheck : undefined} message={message} />
            <Card>
              {entry.text ? <Text>{entry.text}</Text> : null}
              <ClientVoice entry={entry} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default TogetherReview;
