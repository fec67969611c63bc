import { mdiBookOpenOutline } from '@mdi/js';
import { useState } from 'react';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import { optionsOf } from '../../components/inputs/choosing';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { groups } from '../../queries/groups';
import { markAllRead, useBook, useUnreadCount } from '../../queries/handover';
import { useMe } from '../../services/signInState';
import { dateOf, formatDayHeading } from '../../utils/time';
import BookItem from './BookItem';

const books = { all: undefined, team: { team: true } };

/** Gives the first item of each day that day's heading. An item whose time is hidden stays under the one before. */
const withHeadings = (items) => {
  let day;
  return items.map((item) => {
    const before = day;
    day = item.at === undefined ? day : dateOf(item.at);
    return { id: item.id, item, heading: day !== before && formatDayHeading(day) };
  });
};

const renderRow = ({ item, heading }) => (heading ? <Section title={heading} children={<BookItem item={item} />} /> : <BookItem item={item} />);

const Handover = () => {
  const me = useMe();
  const [picked, setPicked] = useState('all');
  const myGroups = groups.useAll().data?.filter(({ memberUserIds }) => memberUserIds.includes(me.id)) ?? [];
  const options = [{ value: 'all', label: 'Everything' }, { value: 'team', label: 'My cases' }, ...optionsOf(myGroups)];
  // One can be taken out of a group while reading its book.
  const chosen = options.some(({ value }) => value === picked) ? picked : 'all';
  const book = chosen in books ? books[chosen] : { groupId: chosen };
  const query = useBook(book);
  const hasUnread = useUnreadCount(book) > 0 && query.data?.length > 0;

  return (
    <Screen
      title="Handover"
      scroll={false}
      actions={<Button saves small kind="header" label="Mark all read" disabled={!hasUnread} onPress={() => markAllRead(book, query.data)} />}
      header={myGroups.length ? <PillTabs label="Book" options={options} value={chosen} onChange={setPicked} /> : null}
    >
      <PagedList
        key={chosen}
        query={query}
        rows={query.data && withHeadings(query.data)}
        renderRow={renderRow}
        empty={
          <Empty icon={mdiBookOpenOutline} message="Nothing to hand over yet." hint="Your team's entries, documents and appointments appear here." />
        }
      />
    </Screen>
  );
};

export default Handover;
