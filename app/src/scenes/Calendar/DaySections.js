import Section from '../../components/Section';
import { touches } from '../../utils/spans';
import { formatDayHeading } from '../../utils/time';

/** Spans under the heading of each of the `dates` that they belong to. Days without any are left out, and with none at all it shows `empty`. */
const DaySections = ({ dates, spans, belongsTo = touches, renderDay, summaryOf, empty }) => {
  const days = dates.map((date) => ({ date, ofDay: spans.filter((span) => belongsTo(span, date)) })).filter(({ ofDay }) => ofDay.length);
  if (!days.length) return empty;
  return days.map(({ date, ofDay }) => (
    <Section key={date} title={formatDayHeading(date)} action={summaryOf?.(ofDay)}>
      {renderDay(ofDay, date)}
    </Section>
  ));
};

export default DaySections;
