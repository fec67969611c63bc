import { View } from 'react-native';
import Column from './Column';
import Loaded from './Loaded';
import LongList from './LongList';
import { useContentStyle } from './useContentStyle';

const Gap = () => <View style={{ height: 10 }} />;
const idOf = (row) => String(row.id);

/**
 * A query's rows in a list that fills a `<Screen scroll={false}>` and loads more towards its end.
 * `rows` replaces the query's own, for a list with headings in between.
 */
const PagedList = ({ query, rows = query.data, renderRow, header, empty, ...props }) => (
  <LongList
    data={rows ?? []}
    renderItem={({ item, index }) => renderRow(item, index)}
    keyExtractor={idOf}
    ItemSeparatorComponent={Gap}
    ListHeaderComponent={header ? <Column gap={12} style={{ paddingBottom: 12 }} children={header} /> : null}
    ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
    onEndReached={query.loadMore}
    onEndReachedThreshold={1.5}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useContentStyle()}
    {...props}
  />
);

export default PagedList;
