import { mdiAccountSearchOutline, mdiContactsOutline } from '@mdi/js';
import { useState } from 'react';
import Empty from '../../components/Empty';
import SearchInput from '../../components/inputs/SearchInput';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { usePeople } from '../../queries/contacts';
import { READABLE_WIDTH } from '../../utils/theme';
import { useDebounced } from '../../utils/useDebounced';
import PersonRow from './PersonRow';

const People = () => {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const query = usePeople(search);
  const empty = search ? (
    <Empty icon={mdiAccountSearchOutline} message="Nobody matches." hint="Try part of a name, a role, an organisation or a phone number." />
  ) : (
    <Empty icon={mdiContactsOutline} message="No contacts yet." hint="The clients of your cases appear here, with the contacts added to each case." />
  );

  return (
    <Screen
      title="Contacts"
      scroll={false}
      header={
        <SearchInput
          label="Search people"
          placeholder="Name, role or number"
          value={typed}
          onChange={setTyped}
          style={{ maxWidth: READABLE_WIDTH }}
        />
      }
    >
      <PagedList query={query} empty={empty} renderRow={(person) => <PersonRow withCase person={person} />} />
    </Screen>
  );
};

export default People;
