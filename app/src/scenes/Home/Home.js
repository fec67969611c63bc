import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Column from '../../components/Column';
import SearchInput from '../../components/inputs/SearchInput';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useMe } from '../../services/signInState';
import { READABLE_WIDTH, useIsWide } from '../../utils/theme';
import { formatLongDate, today } from '../../utils/time';
import { useDebounced } from '../../utils/useDebounced';
import OtherTabs from '../Account/OtherTabs';
import AppointmentsOnHome from '../Calendar/AppointmentsOnHome';
import CaseResults from '../Cases/CaseResults';
import CasesOnHome from '../Cases/CasesOnHome';
import PeopleResults from '../Contacts/PeopleResults';
import EntryResults from '../Entries/EntryResults';
import GroupsOnHome from '../Entries/GroupsOnHome';
import GoalsOnHome from '../Goals/GoalsOnHome';
import FirstSteps from './FirstSteps';
import Waiting from './Waiting';

const TWO_COLUMNS_FROM = 1100;

const Home = () => {
  const me = useMe();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM && !search;
  const isWide = useIsWide();
  const Columns = hasTwoColumns ? Row : Column;

  return (
    <Screen
      overline={formatLongDate(today())}
      title={`Hello, ${me.name.split(' ')[0]}`}
      header={<SearchInput label="Search cases, entries, people" value={typed} onChange={setTyped} style={{ maxWidth: READABLE_WIDTH }} />}
      maxWidth={hasTwoColumns ? 1160 : READABLE_WIDTH}
    >
      {search ? (
        <>
          <CaseResults search={search} />
          <PeopleResults search={search} />
          <EntryResults search={search} />
        </>
      ) : (
        <Columns gap={hasTwoColumns ? 32 : 16} style={hasTwoColumns && { alignItems: 'flex-start' }}>
          <Column gap={16} grow={hasTwoColumns}>
            <FirstSteps />
            <AppointmentsOnHome />
            <Waiting />
            {hasTwoColumns ? <GoalsOnHome /> : null}
          </Column>
          <Column gap={16} grow={hasTwoColumns}>
            <CasesOnHome />
            <GroupsOnHome />
            {hasTwoColumns ? null : <GoalsOnHome />}
            {isWide ? null : <Section title="Go to" children={<OtherTabs />} />}
          </Column>
        </Columns>
      )}
    </Screen>
  );
};

export default Home;
