import { mdiClose, mdiFilterVariant } from '@mdi/js';
import { useState } from 'react';
import Button from '../../components/Button';
import SearchInput from '../../components/inputs/SearchInput';
import Row from '../../components/Row';
import { useIsWide } from '../../utils/theme';
import { activeFilters } from './feedFilters';
import FilterDialog from './FilterDialog';

/** The search field and the filters over a feed. Children are further buttons. */
const FeedTools = ({ file, typed, onType, chosen, onChoose, children }) => {
  const isWide = useIsWide();
  const [isFiltering, setIsFiltering] = useState(false);
  const active = activeFilters(chosen);
  return (
    <>
      <Row>
        <SearchInput label="Search this file" value={typed} onChange={onType} style={{ flex: 1 }} />
        <Button kind="outlined" iconOnly={!isWide} icon={mdiFilterVariant} label="Filter" onPress={() => setIsFiltering(true)} />
        {children}
      </Row>
      {active.length ? (
        <Row wrap>
          {active.map(({ key, label }) => (
            <Button
              key={key}
              small
              kind="outlined"
              icon={mdiClose}
              label={label}
              aria-label={`Remove the filter: ${label}`}
              onPress={() => onChoose({ ...chosen, [key]: null })}
            />
          ))}
        </Row>
      ) : null}
      {isFiltering ? <FilterDialog file={file} chosen={chosen} onChange={onChoose} onClose={() => setIsFiltering(false)} /> : null}
    </>
  );
};

export default FeedTools;
