import { periodForm } from '../../../common/periodForm.js';
import { route } from '../middleware/route.js';
import { hoursReport } from '../services/hoursReport.js';

export default [route.get('/reports/hours', { right: 'admin.reports', query: periodForm.schema }, ({ viewer, query }) => hoursReport(viewer, query))];
