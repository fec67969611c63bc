import { inTransaction } from '../db/transaction.js';
import { endLapsedAssignments } from '../services/assignments.js';

export const everyMs = 2000;

// Access ends with the date whether or not this runs; it tells open devices and tidies up.
export const run = () => inTransaction(endLapsedAssignments);
