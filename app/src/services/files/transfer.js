import ReactNativeBlobUtil from 'react-native-blob-util';
import { copyAt, newCopyFolder } from '../deviceCopies';
import { describeDownload } from './describeDownload';

// Both give `{ answer, cancel }`. The answer has the `status`, and the JSON `body` or the downloaded `copy`; it fails if none came.
const { fs } = ReactNativeBlobUtil;
const TIMEOUT_MS = 60_000;

const bodyOf = async (response) => {
  try {
    return await response.json();
  } catch {
    return undefined;
  }
};

export const sendFile = ({ url, headers, fields, file, onProgress }) => {
  const form = [
    ...Object.entries(fields).map(([name, value]) => ({ name, data: String(value) })),
    { name: 'file', filename: 'file', type: file.mime, data: ReactNativeBlobUtil.wrap(file.source) },
  ];
  const task = ReactNativeBlobUtil.config({ timeout: TIMEOUT_MS }).fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, form);
  task.uploadProgress({ interval: 200 }, (sent, total) => onProgress(sent / total));
  return { answer: task.then(async (response) => ({ status: response.info().status, body: await bodyOf(response) })), cancel: () => task.cancel() };
};

export const receiveFile = ({ method, url, headers, body, onProgress }) => {
  let task;
  const download = async () => {
    const folder = await newCopyFolder();
    try {
      // Without a path the library would write to a folder that is kept and backed up.
      const received = `${folder.path}/.received`;
      task = ReactNativeBlobUtil.config({ path: received, timeout: TIMEOUT_MS }).fetch(method, url, headers, body);
      task.progress({ interval: 1000 }, onProgress);
      const response = await task;
      const { status, headers: answered } = response.info();
      if (status !== 200) return { status, body: await bodyOf(response).finally(folder.release) };
      const copy = copyAt(folder, describeDownload(answered));
      await fs.mv(received, copy.path);
      return { status, copy };
    } catch (error) {
      await folder.release();
      throw error;
    }
  };
  return { answer: download(), cancel: () => task?.cancel() };
};
