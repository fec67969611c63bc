import axios from 'axios';
import { serverUrl } from '../config';
import { createState } from '../utils/createState';
import { OFFLINE_MESSAGE, offlineState } from './connection';
import { signInState } from './signInState';

const TIMEOUT_MS = 10_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed call: `message` is a sentence to show. It has the server's `status`, `code`, `fields` and `current`, or the code 'offline'. */
export class ApiError extends Error {
  constructor({ message, ...details }) {
    super(message);
    Object.assign(this, details);
  }
}

/** The last token that the server turned away. */
export const refusedToken = createState(null);

/** Turns an answer's status and body into the error to throw, and notes what it says about the connection and the sign-in. */
export const failureOf = (status, body, token) => {
  if (!status || GATEWAY_STATUSES.includes(status)) {
    offlineState.set(true);
    return new ApiError({ code: 'offline', message: OFFLINE_MESSAGE });
  }
  offlineState.set(false);
  const error = body?.error ?? { message: `The server could not do this (error ${status}). Please try again.` };
  if (['not_signed_in', 'token_expired'].includes(error.code)) refusedToken.set(token);
  return new ApiError({ ...error, status });
};

// Pasted text can hold NUL or half an emoji. The server refuses both, which would leave the whole text unsaved.
const storable = (key, value) =>
  typeof value === 'string'
    ? value.replaceAll('\0', '').replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (units) => (units.length === 2 ? units : '\uFFFD'))
    : value;

export const apiUrl = (path) => `${serverUrl()}/api${path}`;

const request = async (method, path, { body, token = signInState.get().token, ...options }) => {
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...(body && { 'Content-Type': 'application/json' }) };
  try {
    const response = await axios({
      method,
      url: apiUrl(path),
      headers,
      data: body && JSON.stringify(body, storable),
      timeout: TIMEOUT_MS,
      ...options,
    });
    offlineState.set(false);
    return response.data;
  } catch (error) {
    throw axios.isCancel(error) ? error : failureOf(error.response?.status, error.response?.data, token);
  }
};

const sending = (method) => async (path, body, options) => (await request(method, path, { body, ...options })).data;

/** Each call gives the answer's `data`; `page` gives `{ data, next }`. */
export const api = {
  page: (path, params, options) => request('get', path, { params, ...options }),
  get: async (path, params, options) => (await api.page(path, params, options)).data,
  post: sending('post'),
  put: sending('put'),
  patch: sending('patch'),
  delete: sending('delete'),
};
