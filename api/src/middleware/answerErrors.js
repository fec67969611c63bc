import { ConnectionError } from 'sequelize';
import { conflict, Refusal, tooLarge } from '../errors.js';
import { logFailure } from '../utils/logFailure.js';
import { JSON_TOO_LARGE } from './refuseOversized.js';

const unavailable = (message) => new Refusal(503, 'unavailable', message);

// By SQLSTATE. Rules with a better sentence check for themselves; these catch what is left.
const databaseRefusals = [
  [/^22/, () => new Refusal(400, 'bad_input', 'One of the values is out of range or in the wrong form.')],
  [/^23(503|001)/, () => conflict('in_use', 'This is tied to other records, or refers to one that does not exist.')],
  [/^23(505|P01)/, () => conflict('duplicate', 'This clashes with a record that already exists.')],
  [/^40/, () => conflict('changed_meanwhile', 'Someone changed this at the same moment. Please try again.')],
  [/^(53100|ENOSPC|EDQUOT)/, () => new Refusal(507, 'disk_full', "The server's disk is full, so nothing was saved. Tell an administrator.")],
  [/^(08|57P|ECONN|EPIPE)/, () => unavailable('The database cannot be reached. Please try again in a moment.')],
];

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return tooLarge(JSON_TOO_LARGE);
  if (error.type === 'entity.parse.failed') return new Refusal(400, 'bad_input', 'The request is not a valid JSON object.');
  if (error.status >= 400 && error.status < 500) return new Refusal(error.status, 'bad_request', 'The request cannot be read.');
  const code =
    error instanceof ConnectionError || /^(Connection terminated|Client .* is not queryable)/.test(error.message)
      ? '08000'
      : (error.original ?? error).code;
  return databaseRefusals.find(([pattern]) => pattern.test(code))?.[1]();
};

// eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
export const answerErrors = (error, request, response, next) => {
  const refusal =
    asRefusal(error) ?? new Refusal(500, 'server_error', 'Something went wrong on the server, and nothing was saved. Please try again.');
  if (refusal.status >= 500) logFailure(`${request.method} ${request.route?.path}`, error);
  if (response.headersSent) return response.destroy();
  response.removeHeader('Content-Disposition');
  return response
    .status(refusal.status)
    .type('json')
    .json({ error: { code: refusal.code, message: refusal.message, ...refusal.details } });
};
