import { periodForm } from '../../../common/periodForm.js';
import { route } from '../middleware/route.js';
import { hoursReport } from '../services/hoursReport.js';
import { writeLog } from '../services/log.js';

export default [
  route.get('/reports/hours', { right: 'admin.reports', query: periodForm.schema }, async ({ viewer, query }) => {
    const report = await hoursReport(viewer, query);
    // The app builds the workbook from this answer, so reading is all that the server sees of an export.
    await writeLog(viewer, 'read the hours report');
    return report;
  }),
];
