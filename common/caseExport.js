import * as z from 'zod';
import * as schemas from './schemas.js';

const MOST_LEFT_OUT_ENTRIES = 20_000;

export const audiences = { staff: 'For staff', client: "Client's copy" };

/** The parts of a case's PDF that can be left out as a whole. */
export const exportParts = {
  reachability: 'Address and phone',
  customFields: 'Further details',
  contacts: 'Contacts',
  goals: 'Goals and ratings',
  files: 'Names of files and attachments',
};

const choice = { from: schemas.date.optional(), to: schemas.date.optional(), audience: z.enum(Object.keys(audiences)).default('staff') };

const inOrder = (schema) =>
  schema.refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The last day must not be before the first.' });

// Strict, because a mistyped `audience` would otherwise hand a client the staff's copy.
export const exportQuery = inOrder(z.strictObject(choice));

export const exportBody = inOrder(
  z.strictObject({
    ...choice,
    leaveOutParts: z.array(z.enum(Object.keys(exportParts))).optional(),
    leaveOutEntryIds: z.array(schemas.id).max(MOST_LEFT_OUT_ENTRIES).optional(),
  })
);
