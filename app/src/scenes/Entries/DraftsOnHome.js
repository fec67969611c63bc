import { useMyDrafts } from '../../queries/entries';
import DraftRow from './DraftRow';

const DraftsOnHome = () => useMyDrafts().data?.map((draft) => <DraftRow key={draft.id} draft={draft} />) ?? null;

export default DraftsOnHome;
