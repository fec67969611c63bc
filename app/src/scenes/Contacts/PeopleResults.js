import { useState } from 'react';
import { contactEntity } from '../../../../common/entities/contacts.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { usePeople } from '../../queries/contacts';
import { useRights } from '../../services/signInState';
import PersonRow from './PersonRow';

const FIRST_SHOWN = 4;

const PeopleResults = ({ search }) => {
  const mayRead = can(useRights(), contactEntity);
  const query = usePeople(search, { enabled: mayRead });
  const [expandedFor, setExpandedFor] = useState();
  if (!mayRead) return null;

  const isExpanded = expandedFor === search;
  const showMore = () => (isExpanded ? query.loadMore() : setExpandedFor(search));
  return (
    <Section title="People">
      <Loaded query={query}>
        {(people) => (
          <>
            {(isExpanded ? people : people.slice(0, FIRST_SHOWN)).map((person) => (
              <PersonRow key={person.id} withCase person={person} />
            ))}
            {people.length ? null : <Text color="muted">Nobody matches.</Text>}
            {(isExpanded ? query.hasMore : people.length > FIRST_SHOWN) ? <Button kind="text" label="Show more people" onPress={showMore} /> : null}
          </>
        )}
      </Loaded>
    </Section>
  );
};

export default PeopleResults;
