import { mdiFileClockOutline } from '@mdi/js';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useMyDrafts, useTeamDrafts } from '../../queries/entries';
import { formatInstant } from '../../utils/time';
import DraftRow from './DraftRow';

/** My drafts in a file, and that colleagues have some. */
const FileDrafts = ({ file }) => {
  const mine = useMyDrafts(file).data ?? [];
  const others = useTeamDrafts(file).data ?? [];
  if (!mine.length && !others.length) return null;
  return (
    <Card rows outlined role="group" aria-label="Drafts">
      {mine.map((draft) => (
        <DraftRow key={draft.id} draft={draft} inFile />
      ))}
      {others.map(({ authorName = 'A colleague', createdAt }, index) => (
        <ListRow key={index} icon={mdiFileClockOutline} title={`${authorName} has a draft`} value={createdAt && formatInstant(createdAt)} />
      ))}
    </Card>
  );
};

export default FileDrafts;
