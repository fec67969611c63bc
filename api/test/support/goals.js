export const addGoal = (worker, caseId, fields) =>
  worker.post('/goals', { caseId, title: 'Keep appointments', indicator: 'Four in a row are kept.', targetDate: '2199-06-30', ...fields });
