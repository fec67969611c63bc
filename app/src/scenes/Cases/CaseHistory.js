import { caseEntity } from '../../../../common/entities/cases.js';
import { formatAnswer } from '../../../../common/procedures.js';
import History from '../../components/History';
import Screen from '../../components/Screen';
import { nameOfCase, useCaseHistory } from '../../queries/cases';
import { useCaseFields } from '../../queries/procedures';
import WithCase from './WithCase';

const CaseHistory = ({ route }) => {
  const { caseId, field } = route.params;
  const query = useCaseHistory(caseId, field);
  const caseFields = useCaseFields();
  const ownFieldOf = (change) => caseFields.find(({ id }) => change.field === `customFields.${id}`);

  const inWords = (change) => {
    const own = ownFieldOf(change);
    return own ? { ...change, before: formatAnswer(own, change.before), after: formatAnswer(own, change.after) } : change;
  };
  const fieldOf = (change) => caseEntity.fields[change.field] ?? { kind: 'text', label: ownFieldOf(change)?.label ?? 'A removed field' };

  return (
    <WithCase title="History">
      {(theCase) => (
        <Screen title="History" subtitle={nameOfCase(theCase)}>
          <History query={{ ...query, data: query.data?.map(inWords) }} entity={caseEntity} fieldOf={fieldOf} />
        </Screen>
      )}
    </WithCase>
  );
};

export default CaseHistory;
