import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import Screen from '../../components/Screen';
import { useWholeLog } from '../../queries/log';
import { useRights } from '../../services/signInState';
import LogFilters, { paramsOf } from './LogFilters';
import LogList from './LogList';

const WholeLog = () => {
  const [filters, setFilters] = useState({});
  const header = <LogFilters spansCases choosesCase={can(useRights(), 'admin.cases')} filters={filters} onChange={setFilters} />;
  return (
    <Screen title="Log" scroll={false}>
      <LogList namesCases query={useWholeLog(paramsOf(filters))} header={header} />
    </Screen>
  );
};

export default WholeLog;
