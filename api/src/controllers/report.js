import * as z from 'zod';
import * as schemas from '../../../common/schemas.js';
import { route } from '../middleware/route.js';
import { hoursReport } from '../services/hoursReport.js';

const period = z
  .object({ from: schemas.date, to: schemas.date })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day must not be before the first.' });

export default [route.get('/reports/hours', { right: 'admin.reports', query: period }, ({ viewer, query }) => hoursReport(viewer, query))];
