import { MINUTE } from '../../../../common/dates.js';
import { ApiError, apiUrl, failureOf } from '../api';
import { signInState } from '../signInState';
import { receiveFile, sendFile } from './transfer';

// A large file may take as long as it needs, provided that it keeps moving.
const STALL_MS = MINUTE;

export const isCancellation = (error) => error.code === 'cancelled';

/** Runs a transfer as the signed-in user, and ends it with their stay. Gives `{ answer, cancel }`, with the API client's errors. */
const supervise = (transfer, path, { headers, onProgress, ...request }) => {
  const { token, stay } = signInState.get();
  let isCancelled = false;
  let stall;
  const expectProgress = () => {
    clearTimeout(stall);
    stall = setTimeout(() => running.cancel(), STALL_MS);
  };
  const running = transfer({
    ...request,
    url: apiUrl(path),
    headers: { ...headers, Authorization: `Bearer ${token}` },
    onProgress: (share) => {
      expectProgress();
      onProgress?.(share);
    },
  });
  const cancel = () => {
    isCancelled = true;
    running.cancel();
  };
  expectProgress();
  const stopWatching = signInState.subscribe((state) => state.stay !== stay && cancel());

  const settle = async () => {
    const { status, body, copy } = await running.answer.catch(() => ({}));
    clearTimeout(stall);
    stopWatching();
    if (status === 200 && !isCancelled) return copy ?? body.data;
    await copy?.release();
    throw isCancelled ? new ApiError({ code: 'cancelled', message: 'Cancelled.' }) : failureOf(status, body, token);
  };
  return { answer: settle(), cancel };
};

const given = (values) => Object.entries(values).filter(([, value]) => value !== undefined && value !== null);

/** Sends a picked file as the multipart field `file`, after `fields`. */
export const startUpload = (path, fields, file, onProgress) =>
  supervise(sendFile, path, { fields: Object.fromEntries(given(fields)), file, onProgress });

/** Downloads to a copy, which the caller must `release`. With a `body` it is a POST. */
export const fetchCopy = (path, params = {}, body) => {
  const query = given(params).map(([key, value]) => `${key}=${encodeURIComponent(value)}`);
  const request = body ? { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) } : { method: 'GET' };
  return supervise(receiveFile, query.length ? `${path}?${query.join('&')}` : path, request).answer;
};
