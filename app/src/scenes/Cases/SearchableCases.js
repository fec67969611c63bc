import { useState } from 'react';
import { caseEntity } from '../../../../common/entities/cases.js';
import Empty from '../../components/Empty';
import { optionsOf } from '../../components/inputs/choosing';
import SearchInput from '../../components/inputs/SearchInput';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useStatusFilter } from '../../queries/cases';
import { READABLE_WIDTH } from '../../utils/theme';
import { useDebounced } from '../../utils/useDebounced';

const statuses = optionsOf(caseEntity.fields.status.choices);

/** A screen of the cases that `useCases(params)` gives: the open ones, the closed ones, or all that match a search. */
const SearchableCases = ({ useCases, Item, empty, ...screen }) => {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState('open');
  const search = useDebounced(typed.trim());
  const filter = useStatusFilter(status);
  const query = useCases(search ? { q: search } : filter, { keepPrevious: true });

  const header = (
    <Row wrap style={{ maxWidth: READABLE_WIDTH }}>
      <SearchInput label="Search cases" value={typed} onChange={setTyped} style={{ flexGrow: 1, flexBasis: 170 }} />
      {filter.status && !typed ? <PillTabs label="Status" options={statuses} value={status} onChange={setStatus} /> : null}
    </Row>
  );
  const noneOpenOrClosed = status === 'open' ? empty : <Empty message="No closed cases." />;

  return (
    <Screen scroll={false} header={header} {...screen}>
      <PagedList
        query={query}
        empty={search ? <Empty message="No case matches." hint="Try the beginning of a name." /> : noneOpenOrClosed}
        renderRow={(theCase) => <Item theCase={theCase} search={search} />}
      />
    </Screen>
  );
};

export default SearchableCases;
