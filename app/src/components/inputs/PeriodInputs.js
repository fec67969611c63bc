import { periodForm } from '../../../../common/periodForm.js';
import CalendarInput from './CalendarInput';
import Labelled from './Labelled';
import Row from '../Row';

/** The days `from` and `to`, side by side. `onChange` gets the one that changed. */
const PeriodInputs = ({ period, problems = {}, onChange, clearable }) => (
  <Row top gap={10}>
    {Object.entries(periodForm.fields).map(([key, { label }]) => (
      <Labelled key={key} grow label={label} error={problems[key]}>
        <CalendarInput
          clearable={clearable}
          label={label}
          value={period[key]}
          invalid={Boolean(problems[key])}
          onChange={(date) => onChange({ [key]: date ?? undefined })}
        />
      </Labelled>
    ))}
  </Row>
);

export default PeriodInputs;
