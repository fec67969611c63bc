import * as z from 'zod';
import * as field from './fields.js';
import * as schemas from './schemas.js';

const reason = field.text('Reason', { required: true });

export const cancelForm = { fields: { reason }, schema: z.strictObject({ reason: reason.schema }) };

export const recordTimeSchema = z
  .strictObject({ caseId: schemas.id.nullish(), split: z.boolean().optional() })
  .refine(({ caseId, split }) => !(caseId && split), { path: ['split'], error: 'Choose one case or split the time, not both.' });
