import { usePages } from './reading';

// Lines are added without an event, so a log is fetched afresh whenever it is opened.
const options = { staleTime: 0, keepPrevious: true };

export const useCaseLog = (caseId, filters) => usePages(`/cases/${caseId}/log`, filters, options);

export const useWholeLog = (filters) => usePages('/admin/log', filters, options);
