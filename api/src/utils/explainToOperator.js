import { OperatorError } from '../errors.js';

const notAllowed = ({ path }) => `This account is not allowed to use ${path}.`;
const notAFolder = ({ path }) => `Cannot use ${path}: a file is in its way.`;
const diskFull = () => 'The disk is full.';
const databaseLost = () => 'The connection to the database was lost.';

// By the system's error code, or SQLSTATE.
const explanations = {
  EACCES: notAllowed,
  EPERM: notAllowed,
  EEXIST: notAFolder,
  ENOTDIR: notAFolder,
  ENOENT: ({ path }) => `${path} does not exist.`,
  EISDIR: () => 'A file is needed here, not a folder.',
  EROFS: ({ path }) => `${path} is on a read-only disk.`,
  EIO: () => 'The disk reports a fault.',
  ENOSPC: diskFull,
  EDQUOT: diskFull,
  53100: diskFull,
  ECONNRESET: databaseLost,
  '57P01': databaseLost,
  42501: () => 'The user in DATABASE_URL lacks a privilege. Make it the owner of the database.',
};

/** One line for a failure that the operator can put right. Undefined for any other. */
export const explainToOperator = (error) => (error instanceof OperatorError ? error.message : explanations[(error.original ?? error).code]?.(error));
