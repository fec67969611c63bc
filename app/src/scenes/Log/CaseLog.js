import { useState } from 'react';
import Screen from '../../components/Screen';
import { useCase } from '../../queries/cases';
import { useCaseLog } from '../../queries/log';
import LogFilters, { paramsOf } from './LogFilters';
import LogList from './LogList';

const CaseLog = ({ route }) => {
  const { caseId } = route.params;
  const [filters, setFilters] = useState({});
  return (
    <Screen title="Log" subtitle={useCase(caseId).data?.clientName} scroll={false}>
      <LogList query={useCaseLog(caseId, paramsOf(filters))} header={<LogFilters filters={filters} onChange={setFilters} />} />
    </Screen>
  );
};

export default CaseLog;
