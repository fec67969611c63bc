import { mdiPlus } from '@mdi/js';
import { entryEntity } from '../../../../common/entities/entries.js';
import { fileEntity } from '../../../../common/entities/files.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { groups } from '../../queries/groups';
import { useRights } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import FilesSection from '../Files/FilesSection';
import { canWriteEntries } from './describeEntry';
import Feed from './Feed';

const sections = [
  { value: 'documentation', label: 'Documentation', right: entryEntity },
  { value: 'files', label: 'Files', right: fileEntity },
];

const Group = ({ navigation, route: { params } }) => {
  const { groupId } = params;
  const rights = useRights();
  const query = groups.useOne(groupId);
  const offered = sections.filter(({ right }) => can(rights, right));
  const section = (offered.find(({ value }) => value === params.section) ?? offered[0])?.value;
  const offersNewEntry = useIsWide() && query.data && canWriteEntries(rights);

  return (
    <Screen
      scroll={false}
      title={query.data?.name ?? 'Group'}
      actions={
        offersNewEntry && (
          <Button kind="headerMain" icon={mdiPlus} label="New entry" onPress={() => navigation.navigate('EntryEditor', { groupId })} />
        )
      }
      header={
        offered.length > 1 && (
          <PillTabs label="Sections" options={offered} value={section} onChange={(value) => navigation.setParams({ section: value })} />
        )
      }
    >
      <Loaded query={query}>{() => (section === 'files' ? <FilesSection groupId={groupId} /> : <Feed key={groupId} file={{ groupId }} />)}</Loaded>
    </Screen>
  );
};

export default Group;
