import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { cases } from '../../queries/cases';
import ActionPlan from './ActionPlan';

const Agreements = ({ route }) => {
  const { caseId } = route.params;
  const query = cases.useOne(caseId);
  return (
    <Screen title="Agreements" subtitle={query.data?.clientName}>
      <Loaded query={query}>
        {(theCase) => (
          <ActionPlan
            place={{ caseId }}
            theCase={theCase}
            addLabel="New agreement"
            emptyText="Nothing is open. An agreement is a next step that belongs to no single goal."
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default Agreements;
