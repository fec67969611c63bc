import { entryEntity } from '../../../../common/entities/entries.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { entries } from '../../queries/entries';
import { useRights } from '../../services/signInState';
import EntryCard from './EntryCard';

const PAGE_ROWS = 10;

/** Search hits from all my cases and groups. */
const EntryResults = ({ search }) => {
  const enabled = can(useRights(), entryEntity);
  const query = entries.usePages({ q: search, limit: PAGE_ROWS }, { enabled, keepPrevious: true });
  if (!enabled) return null;
  return (
    <Section title="Entries">
      <Loaded query={query}>
        {(hits) =>
          hits.length ? hits.map((entry) => <EntryCard key={entry.id} entry={entry} search={search} />) : <Text color="muted">No entry matches.</Text>
        }
      </Loaded>
      {query.hasMore ? <Button kind="outlined" label="Show more entries" onPress={query.loadMore} /> : null}
    </Section>
  );
};

export default EntryResults;
