import { FILE_TOO_LARGE } from '../../../common/files.js';
import { limits } from '../../../common/limits.js';
import { toast } from '../services/dialogs';
import { isCancellation, startUpload } from '../services/files';
import { signInState } from '../services/signInState';
import { useUnsaved } from '../services/unsaved';
import { createState } from '../utils/createState';
import { newId } from '../utils/newId';
import { files } from './files';

// Uploads go one at a time, and outlive the screen that began them. Each is `{ id, owner, file, fields, progress, problem, canRetry }`.
const uploadsState = createState([]);
let running = null;

const find = (id) => uploadsState.get().find((upload) => upload.id === id);

const change = (id, values) => uploadsState.set(uploadsState.get().map((upload) => (upload.id === id ? { ...upload, ...values } : upload)));

/** Takes an upload off the list, and stops it if it is under way. */
export const dropUpload = (id) => {
  if (running?.id === id) running.cancel();
  find(id)?.file.release();
  uploadsState.set(uploadsState.get().filter((upload) => upload.id !== id));
};

export const dropUploadsOf = (owner) => uploadsState.get().forEach((upload) => upload.owner === owner && dropUpload(upload.id));

// A name that is too long loses its middle, so that the ending still says what kind of file it is.
const storableName = (name) => (name.length <= limits.name ? name : `${[...name].slice(0, 80).join('')}…${[...name].slice(-15).join('')}`);

const sendNext = async () => {
  const upload = uploadsState.get().find(({ problem }) => !problem);
  if (running || !upload) return;
  const { id, file, fields, onUploaded } = upload;
  const form = { ...fields, id, name: storableName(file.name), size: file.size };
  running = { id, ...startUpload('/files', form, file, (progress) => change(id, { progress })) };
  try {
    const stored = await files.written(running.answer);
    if (find(id)) onUploaded?.(stored);
    dropUpload(id);
  } catch (error) {
    if (!isCancellation(error)) {
      change(id, { problem: error.message, canRetry: !error.status || error.status === 401 || error.status >= 500 });
      toast(`“${file.name}” was not uploaded.`, { error: true });
    }
  }
  running = null;
  sendNext();
};

export const retryUpload = (id) => {
  change(id, { problem: undefined, progress: 0 });
  sendNext();
};

/** Queues picked files with the form's `fields`. `owner` names the list that shows them. */
export const addUploads = (owner, picked, fields, onUploaded) => {
  const { stay } = signInState.get();
  const added = picked.map((file) => {
    const problem = file.size > limits.fileBytes ? FILE_TOO_LARGE : undefined;
    return { id: newId(), stay, owner, file, fields, onUploaded, progress: 0, problem };
  });
  uploadsState.set([...uploadsState.get(), ...added]);
  sendNext();
};

signInState.subscribe(({ stay }) => uploadsState.get().forEach((upload) => upload.stay !== stay && dropUpload(upload.id)));

export const useUploads = (owner) => {
  const uploads = uploadsState.useValue().filter((upload) => upload.owner === owner);
  useUnsaved(uploads.some(({ problem }) => !problem));
  return uploads;
};
