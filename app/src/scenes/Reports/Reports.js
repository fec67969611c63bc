import { mdiChartBar, mdiTrayArrowDown } from '@mdi/js';
import { useMemo, useState } from 'react';
import { periodForm } from '../../../../common/periodForm.js';
import { can } from '../../../../common/rights.js';
import { validate } from '../../../../common/validation.js';
import { formatMinutes } from '../../../../common/workingTime.js';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import PeriodInputs from '../../components/inputs/PeriodInputs';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useHoursReport } from '../../queries/reports';
import { saveBytes } from '../../services/files';
import { useMe } from '../../services/signInState';
import { useDebounced } from '../../utils/useDebounced';
import CategoryBars from './CategoryBars';
import Figures from './Figures';
import HoursTable from './HoursTable';
import PeriodTabs, { periodNamed } from './PeriodTabs';
import { specialistShareOf, summarise } from './summarise';

const totalsOf = ({ measures, total }) =>
  measures.map(({ key, label }) => ({
    label,
    note: key === 'specialistMinutes' && `${Math.round(100 * (specialistShareOf(total) ?? 0))}% of all hours`,
    value: formatMinutes(total[key]),
  }));

const showReport = (report) => (
  <>
    {report.cases.length ? (
      <>
        <Figures figures={totalsOf(report)} least={140} />
        <Section title="By category" children={<CategoryBars categories={report.categories} />} />
      </>
    ) : (
      <Empty icon={mdiChartBar} message="No time was recorded in this period." hint="Choose another period. Staff record their hours under Time." />
    )}
    {report.goals ? (
      <Section title="All goals, as they stand today">
        <Figures figures={report.goals.map(({ label, count }) => ({ label, value: count }))} least={80} />
      </Section>
    ) : null}
    {report.cases.length ? <Section title="By case" children={<HoursTable report={report} />} /> : null}
  </>
);

const Reports = () => {
  const { rights, organisation } = useMe();
  const [chosen, setChosen] = useState(() => periodNamed('This month'));
  const settled = useDebounced(chosen);
  const { values: period, problems } = validate(periodForm.schema, settled, periodForm.fields);
  const { data, ...query } = useHoursReport(period);
  const report = useMemo(
    () => data && summarise(data, { seesCases: can(rights, 'timeRecord.caseId'), seesCategories: can(rights, 'timeRecord.categoryId') }),
    [data, rights]
  );

  const exportReport = async () => {
    const { workbookOf } = await import('./workbook');
    await saveBytes(workbookOf(report, period, organisation));
  };

  return (
    <Screen
      title="Reports"
      actions={<Button saves kind="header" icon={mdiTrayArrowDown} label="Export" disabled={!report || settled !== chosen} onPress={exportReport} />}
      header={<PeriodTabs period={chosen} onChange={setChosen} />}
    >
      <PeriodInputs period={chosen} problems={problems} onChange={(day) => setChosen({ ...chosen, ...day })} />
      {period ? <Loaded query={{ ...query, data: report }}>{showReport}</Loaded> : null}
    </Screen>
  );
};

export default Reports;
