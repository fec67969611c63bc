import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { copyAt, newCopyFolder, releaseOnReturn } from '../deviceCopies';

// Each of these takes a copy and sees to its deletion.
const { android, fs, ios } = ReactNativeBlobUtil;

const uriOf = ({ path }) => encodeURI(`file://${path}`);

export const canShare = true;

export const canOpen = () => true;

export const shareCopy = async (copy) => {
  try {
    await Share.open({ url: uriOf(copy), type: copy.mime, failOnCancel: false, useInternalStorage: true });
  } finally {
    // Android answers when an app is chosen, before that app has read the file.
    await (Platform.OS === 'android' ? releaseOnReturn(copy) : copy.release());
  }
};

/** Shows it in the system's viewer. What no app can show is offered for sharing. */
export const openCopy = (copy) =>
  (Platform.OS === 'ios' ? ios.presentPreview(copy.path) : android.actionViewIntent(copy.path, copy.mime)).then(
    () => releaseOnReturn(copy),
    () => shareCopy(copy)
  );

export const saveCopy = async (copy) => {
  try {
    const [{ error }] = await saveDocuments({ sourceUris: [uriOf(copy)], fileName: copy.name, mimeType: copy.mime, copy: true });
    if (error) throw new Error(error);
  } catch (error) {
    if (error.code !== errorCodes.OPERATION_CANCELED) throw new Error('The file could not be saved there. Try another place.');
  } finally {
    await copy.release();
  }
};

/** What becomes of a document that the server has just made. */
export const presentCopy = openCopy;

/** Android's Image would keep a file or an address in a disk cache of its own. */
export const dataUriOf = async (copy) => `data:${copy.mime};base64,${await fs.readFile(copy.path, 'base64').finally(copy.release)}`;

export const saveBytes = async ({ name, mime, base64 }) => {
  const copy = copyAt(await newCopyFolder(), { name, mime });
  await fs.writeFile(copy.path, base64, 'base64');
  await shareCopy(copy);
};
