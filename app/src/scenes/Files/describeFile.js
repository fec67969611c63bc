import { mdiFileCancelOutline, mdiFileDocumentOutline, mdiFileOutline, mdiImageOutline } from '@mdi/js';
import { formatBytes, pictureKinds } from '../../../../common/files.js';
import { dateOf, formatDay } from '../../utils/time';

export const nameOf = (file) => file.name ?? 'File';

export const placeOf = ({ clientName, groupName }) => clientName ?? groupName;

export const isPicture = ({ mime }) => pictureKinds.includes(mime);

export const iconOf = ({ mime = '', removed }) => {
  if (removed) return mdiFileCancelOutline;
  if (mime.startsWith('image/')) return mdiImageOutline;
  return /pdf|text|document|word/.test(mime) ? mdiFileDocumentOutline : mdiFileOutline;
};

export const describeRemoval = ({ removedByName, removedAt }) =>
  ['Removed', removedByName && `by ${removedByName}`, removedAt && `· ${formatDay(dateOf(removedAt))}`].filter(Boolean).join(' ');

export const describeUpload = ({ at, uploadedByName, size }) =>
  [at && formatDay(dateOf(at)), uploadedByName, size !== undefined && formatBytes(size)].filter(Boolean).join(' · ');
