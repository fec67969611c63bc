import dayjs from 'dayjs';
import { same } from '../../../../common/same.js';
import PillTabs from '../../components/PillTabs';
import { dateOf } from '../../utils/time';

const presets = { 'This month': ['month', 0], 'Last month': ['month', 1], 'This year': ['year', 0], 'Last year': ['year', 1] };
const options = Object.keys(presets).map((label) => ({ value: label, label }));

export const periodNamed = (name) => {
  const [unit, back] = presets[name];
  const first = dayjs().startOf(unit).subtract(back, unit);
  return { from: dateOf(first), to: dateOf(first.endOf(unit)) };
};

const PeriodTabs = ({ period, onChange }) => (
  <PillTabs
    label="Period"
    options={options}
    value={Object.keys(presets).find((name) => same(periodNamed(name), period))}
    onChange={(name) => onChange(periodNamed(name))}
  />
);

export default PeriodTabs;
