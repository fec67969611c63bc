import { excerptOf, searchedTexts } from '../../../../common/entrySearch.js';
import Inset from '../../components/Inset';
import Text from '../../components/Text';
import { formatInstant } from '../../utils/time';
import AttachmentList from '../Files/AttachmentList';
import ProcedureAnswers from '../Procedures/ProcedureAnswers';
import ClientVoice from '../Together/ClientVoice';
import { joinParts } from './describeEntry';
import EntryText from './EntryText';
import Excerpt from './Excerpt';

const OtherMatches = ({ entry, search }) =>
  searchedTexts(entry).map(({ key, label, text }) => {
    const parts = key !== 'text' && excerptOf(text, search);
    return parts ? <Excerpt key={key} label={label} parts={parts} /> : null;
  });

const Parts = ({ entry, search, whole }) => (
  <>
    <EntryText text={entry.text} search={search} whole={whole} />
    {search ? (
      <OtherMatches entry={entry} search={search} />
    ) : (
      <>
        {entry.form ? <ProcedureAnswers entry={entry} /> : null}
        {entry.writtenTogether ? <ClientVoice entry={entry} /> : null}
        {entry.attachments?.length ? <AttachmentList attachments={entry.attachments} /> : null}
      </>
    )}
  </>
);

/** What an entry says, with its amendments under it. */
const EntryContent = ({ entry, amendments = entry.amendments, ...view }) => (
  <>
    <Parts entry={entry} {...view} />
    {amendments?.map((amendment) => (
      <Inset key={amendment.id} style={{ gap: 2 }}>
        <Text variant="small">{joinParts('Amendment', amendment.authorName, amendment.finalizedAt && formatInstant(amendment.finalizedAt))}</Text>
        <Parts entry={amendment} {...view} />
      </Inset>
    ))}
  </>
);

export default EntryContent;
