import { pictureKinds, UNKNOWN_KIND } from '../../../../common/files.js';
import { addressOf, openInTab } from '../deviceCopies';

const PDF = 'application/pdf';

export const canShare = Boolean(navigator.canShare?.({ files: [new File([], 'file.pdf', { type: PDF })] }));

// A blob opens with this page's origin, so only what a browser shows in a viewer of its own may.
export const canOpen = (mime) => pictureKinds.includes(mime) || (mime === PDF && Boolean(navigator.pdfViewerEnabled));

export const saveCopy = ({ name, blob }) => {
  const href = addressOf(new Blob([blob], { type: UNKNOWN_KIND }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
};

export const openCopy = (copy) => (canOpen(copy.mime) && openInTab(new Blob([copy.blob], { type: copy.mime }))) || saveCopy(copy);

/** A browser shares only some kinds of file, and only just after a tap. Otherwise the file is downloaded. */
export const shareCopy = (copy) =>
  navigator.share({ files: [new File([copy.blob], copy.name, { type: copy.mime })] }).catch((error) => error.name !== 'AbortError' && saveCopy(copy));

export const presentCopy = saveCopy;

export const dataUriOf = ({ blob }) =>
  new Promise((resolve, reject) => {
    const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result), onerror: () => reject(reader.error) });
    reader.readAsDataURL(blob);
  });

export const saveBytes = async ({ name, base64 }) => saveCopy({ name, blob: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)) });
