import { useState } from 'react';
import { caseEntity } from '../../../../common/entities/cases.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Section from '../../components/Section';
import { useMyOpenCases } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import CaseRow from './CaseRow';
import NoCases from './NoCases';

const SHOWN_AT_FIRST = 12;

const CasesOnHome = () => {
  const mayRead = can(useRights(), caseEntity);
  const query = useMyOpenCases();
  const [showsAll, setShowsAll] = useState(false);
  if (!mayRead) return null;

  return (
    <Section title="My cases">
      <Loaded query={query}>
        {(cases) => (
          <>
            {cases.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((theCase) => (
              <CaseRow key={theCase.id} theCase={theCase} />
            ))}
            {cases.length ? null : <NoCases />}
            {(showsAll ? query.hasMore : cases.length > SHOWN_AT_FIRST) ? (
              <Button kind="text" label="Show more cases" onPress={showsAll ? query.loadMore : () => setShowsAll(true)} />
            ) : null}
          </>
        )}
      </Loaded>
    </Section>
  );
};

export default CasesOnHome;
