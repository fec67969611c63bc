const CaseCalendar = () => null;

export default CaseCalendar;
