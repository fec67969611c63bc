import { mdiTextBoxOutline, mdiTextBoxSearchOutline } from '@mdi/js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import AddButton from '../../components/AddButton';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import PagedList from '../../components/PagedList';
import Section from '../../components/Section';
import { entries, finalEntries } from '../../queries/entries';
import { useNews } from '../../queries/useNews';
import { useMe } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import { dateOf, formatDayHeading } from '../../utils/time';
import { useDebounced } from '../../utils/useDebounced';
import { canWriteEntries } from './describeEntry';
import EntryCard from './EntryCard';
import { activeFilters } from './feedFilters';
import FeedTools from './FeedTools';
import FileDrafts from './FileDrafts';
import { useRevealSaved } from './revealSaved';

const dayOf = (entry) => (entry?.occurredAt === undefined ? undefined : dateOf(entry.occurredAt));

const describeNews = ({ count }) => `${count > 99 ? 'Over 99' : count} new since you last looked`;

/** A case's or a group's entries by day. `top` goes above the search field, and `tools` beside it. */
const Feed = ({ file, readOnly, top, tools }) => {
  const navigation = useNavigation();
  const me = useMe();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState({});
  const search = useDebounced(typed.trim());
  const filters = Object.fromEntries(activeFilters(chosen).map(({ key, parameter }) => [key, parameter]));
  const isNarrowed = Boolean(search) || Object.keys(filters).length > 0;

  // Under the editor it rests: each autosave would otherwise load all its pages again.
  const query = entries.usePages({ ...file, ...finalEntries, ...filters, q: search || undefined }, { keepPrevious: true, enabled: isFocused });
  const news = useNews(file, isFocused);
  const list = useRef();
  const onScrollToIndexFailed = useRevealSaved(list, query.data);

  const isNew = (entry) => [entry, ...entry.amendments].some(({ finalizedAt, authorId }) => finalizedAt > news.since && authorId !== me.id);
  const showOnlyNews = (
    <Button
      small
      kind="text"
      label="Only these"
      onPress={() => setChosen({ newSince: news.since })}
      style={{ marginVertical: -7, marginRight: -8 }}
    />
  );

  const renderRow = (entry, index) => {
    const card = <EntryCard key={entry.id} entry={entry} inFile underDay isNew={news.count > 0 && isNew(entry)} search={search} />;
    const day = dayOf(entry);
    const startsDay = day !== dayOf(query.data[index - 1]);
    return startsDay ? <Section title={formatDayHeading(day)} style={index > 0 && { paddingTop: 6 }} children={card} /> : card;
  };

  const mayWrite = canWriteEntries(me.rights) && !readOnly;
  const write = () => navigation.navigate('EntryEditor', file);
  const showEverything = () => {
    setTyped('');
    setChosen({});
  };
  const empty = isNarrowed ? (
    <Empty icon={mdiTextBoxSearchOutline} message="No entry matches." hint="Try the beginning of a word, or fewer words.">
      <Button kind="outlined" label="Show all entries" onPress={showEverything} />
    </Empty>
  ) : (
    <Empty icon={mdiTextBoxOutline} message="No entries yet." hint="What the team writes shows here at once, for everyone on the file.">
      {mayWrite ? <Button kind="outlined" label="Write the first entry" onPress={write} /> : null}
    </Empty>
  );

  const header = (
    <>
      {top}
      <FeedTools file={file} typed={typed} onType={setTyped} chosen={chosen} onChoose={setChosen} children={tools} />
      {isNarrowed ? null : <FileDrafts file={file} />}
      {news.count > 0 && !isNarrowed ? <Banner tone="green" message={describeNews(news)} action={showOnlyNews} /> : null}
    </>
  );
  return (
    <>
      <PagedList ref={list} query={query} renderRow={renderRow} header={header} empty={empty} onScrollToIndexFailed={onScrollToIndexFailed} />
      {mayWrite && !isWide ? <AddButton label="New entry" onPress={write} /> : null}
    </>
  );
};

export default Feed;
