import { limits } from '../../../common/limits.js';
import { tooLarge } from '../errors.js';

export const JSON_TOO_LARGE = 'The request is over the limit of 1 MB.';

/** Answers at once. The JSON parser would first wait for the whole of the body. */
export const refuseOversized = (request, response, next) =>
  next(Number(request.get('content-length')) > limits.jsonBytes && !request.is('multipart') ? tooLarge(JSON_TOO_LARGE) : undefined);
