import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Empty from '../../components/Empty';
import { optionsOf } from '../../components/inputs/choosing';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { groups } from '../../queries/groups';
import { markAllRead, markRead, useBook } from '../../queries/handover';
import { useMe } from '../../services/signInState';
import AppointmentRow from '../Calendar/AppointmentRow';
import NoticeCard from '../Contacts/NoticeCard';
import EntryCard from '../Entries/EntryCard';
import FileRow from '../Files/FileRow';

const cards = {
  entry: (entry) => <EntryCard entry={entry} />,
  file: (file) => <Card rows children={<FileRow file={file} />} />,
  appointment: (appointment) => <AppointmentRow appointment={appointment} />,
  notice: (notice) => <NoticeCard notice={notice} />,
};

const renderItem = (item) => (
  <Column gap={0}>
    {item.read ? null : (
      <Row spread>
        <Tag tone="red" label="Unread" />
        <Button saves small kind="text" label="Mark as read" onPress={() => markRead(item)} />
      </Row>
    )}
    {cards[item.kind](item.record)}
  </Column>
);

const Handover = () => {
  const me = useMe();
  const [chosen, setChosen] = useState('all');
  const myGroups = groups.useAll().data?.filter(({ memberUserIds }) => memberUserIds.includes(me.id)) ?? [];
  const options = [{ value: 'all', label: 'Everything' }, { value: 'team', label: 'My cases' }, ...optionsOf(myGroups)];
  const book = { all: {}, team: { team: true } }[chosen] ?? { groupId: chosen };
  const query = useBook(book);

  return (
    <Screen
      title="Handover"
      scroll={false}
      actions={
        query.data?.length ? <Button saves small kind="header" label="Mark all read" onPress={() => markAllRead(book, query.data[0].at)} /> : null
      }
      header={<PillTabs label="Book" options={options} value={chosen} onChange={setChosen} />}
    >
      <PagedList
        query={query}
        renderRow={renderItem}
        empty={<Empty message="Nothing to hand over yet." hint="Your team's entries, documents and appointments appear here." />}
      />
    </Screen>
  );
};

export default Handover;
