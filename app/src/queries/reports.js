import { useData } from './reading';

// Nobody's time records are announced to the administration, so a report is never answered from memory.
export const useHoursReport = (period) => useData('/reports/hours', period, { enabled: Boolean(period), staleTime: 0, gcTime: 0 });
