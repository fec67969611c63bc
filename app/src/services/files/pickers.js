import { errorCodes, pick, releaseSecureAccess } from '@react-native-documents/picker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { LONGEST_IMAGE_EDGE, UNKNOWN_KIND } from '../../../../common/files.js';
import { holdCopy, whilePicking } from '../deviceCopies';

// A picker gives a list of `{ name, mime, size, source, release }`, which is empty if the user cancels.
const MOST_PHOTOS = 20;
const MACHINE_MADE_NAME = /^(rn_image_picker|[\da-f-]+\.)/i;

const sourceOf = (uri) => (uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri);

const photoOf = ({ uri, fileName = '', fileSize, type }, index, all) => {
  const mime = type === 'image/jpg' ? 'image/jpeg' : type;
  const dated = `Photo ${dayjs().format('D MMM YYYY HH.mm')}${all.length > 1 ? ` (${index + 1})` : ''}`;
  const stem = !fileName || MACHINE_MADE_NAME.test(fileName) ? dated : fileName.replace(/\.\w+$/, '');
  const source = sourceOf(uri);
  return { name: `${stem}.${mime === 'image/jpeg' ? 'jpg' : mime.split('/')[1]}`, mime, size: fileSize, source, release: holdCopy(source) };
};

/** Large photos are shrunk. HEIC becomes JPEG, except a small one on Android. A refusal of access fails with the code 'permission'. */
export const pickPhotos = () =>
  whilePicking(async () => {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: MOST_PHOTOS,
      maxWidth: LONGEST_IMAGE_EDGE,
      maxHeight: LONGEST_IMAGE_EDGE,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw Object.assign(new Error('Your photos could not be opened. Please try again.'), { code: errorCode });
    return assets.map(photoOf);
  });

const documentOf = ({ uri, name, type, size }) => ({
  name: name ?? 'File',
  mime: type ?? UNKNOWN_KIND,
  size: size ?? undefined,
  source: sourceOf(uri),
  release: async () => Platform.OS === 'ios' && releaseSecureAccess([uri]),
});

/** In the mode 'open' the file is read where it is. Otherwise iOS would leave a copy with the app. */
export const pickFiles = ({ multiple = true } = {}) =>
  pick({ mode: 'open', allowMultiSelection: multiple }).then(
    (documents) => documents.map(documentOf),
    (error) => (error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(new Error('Your files could not be opened. Please try again.')))
  );
