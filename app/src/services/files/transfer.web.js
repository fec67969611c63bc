import axios from 'axios';
import { describeDownload } from './describeDownload';

const start = (request, read) => {
  const controller = new AbortController();
  return { answer: axios({ ...request, signal: controller.signal, validateStatus: null }).then(read), cancel: () => controller.abort() };
};

export const sendFile = ({ url, headers, fields, file, onProgress }) => {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', file.source, 'file');
  const onUploadProgress = ({ progress }) => onProgress(progress ?? 0);
  return start({ method: 'POST', url, headers, data, onUploadProgress }, ({ status, data: body }) => ({ status, body }));
};

export const receiveFile = ({ method, url, headers, body, onProgress }) =>
  start({ method, url, headers, data: body, responseType: 'blob', onDownloadProgress: onProgress }, async ({ status, headers: answered, data }) =>
    status === 200
      ? { status, copy: { ...describeDownload(answered), blob: data, release: () => {} } }
      : { status, body: await new Response(data).json().catch(() => undefined) }
  );
