import { AppState, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { MINUTE } from '../../../common/dates.js';
import { newId } from '../utils/newId';
import { signInState } from './signInState';

// A file is on the phone only while it is held. A sweep deletes every other copy, ours or a library's.
const { fs } = ReactNativeBlobUtil;
const LONGEST_LOAN_MS = 10 * MINUTE;
const LONGEST_NAME = 80;
const OUR_PREFIX = 'copy-';

// In the cache: ours, the photo picker's, and the forms of uploads. iOS gives those libraries the temporary folder.
const hidingPlaces = () => [
  { folder: fs.dirs.CacheDir, pattern: new RegExp(`^(${OUR_PREFIX}|rn_image_picker_lib_temp_|rnfb-form-tmp)`) },
  ...(Platform.OS === 'ios' ? [{ folder: fs.dirs.CacheDir.replace(/Library\/Caches\/?$/, 'tmp'), pattern: /^/ }] : []),
];

const held = new Set();
const loans = new Set();
let openPickers = 0;

const nameOf = (path) => path.slice(path.lastIndexOf('/') + 1);

const remove = (path) => fs.unlink(path).catch(() => {});

const sweep = async () => {
  for (const { folder, pattern } of hidingPlaces()) {
    for (const name of await fs.ls(folder).catch(() => [])) {
      if (pattern.test(name) && !held.has(name) && !openPickers) await remove(`${folder}/${name}`);
    }
  }
};

/** Keeps a file or folder until the function that it gives is called. */
export const holdCopy = (path) => {
  held.add(nameOf(path));
  return () => {
    held.delete(nameOf(path));
    return remove(path);
  };
};

/** The photo picker makes more copies than it names. Whichever `pick` has not held go afterwards. */
export const whilePicking = async (pick) => {
  openPickers += 1;
  try {
    return await pick();
  } finally {
    openPickers -= 1;
    await sweep();
  }
};

export const newCopyFolder = async () => {
  const path = `${fs.dirs.CacheDir}/${OUR_PREFIX}${newId()}`;
  const release = holdCopy(path);
  await fs.mkdir(path);
  return { path, release };
};

/** Other apps show a file under its name on disk, so that is as near to `name` as a path allows. */
export const copyAt = (folder, { name, mime }) => {
  const safe = [...name.replace(/[^\p{L}\p{N}\p{M} .,()_-]/gu, '_').replace(/^\./, '_')].slice(-LONGEST_NAME).join('');
  return { name, mime, path: `${folder.path}/${safe}`, release: folder.release };
};

/** For a copy that a viewer or another app has yet to read. It goes when the user comes back, or after ten minutes. */
export const releaseOnReturn = (copy) => {
  const end = () => {
    clearTimeout(timer);
    loans.delete(end);
    copy.release();
  };
  const timer = setTimeout(end, LONGEST_LOAN_MS);
  loans.add(end);
};

const endLoans = () => loans.forEach((end) => end());

/** Deletes copies at the start, on coming back to the app, and when a user's stay ends. Gives a function that stops watching. */
export const watchDeviceCopies = () => {
  let { stay } = signInState.get();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && endLoans());
  const stopWatching = signInState.subscribe((state) => {
    if (state.stay === stay) return;
    stay = state.stay;
    endLoans();
    held.clear();
    sweep();
  });
  sweep();
  return () => {
    appState?.remove();
    stopWatching();
    endLoans();
  };
};
