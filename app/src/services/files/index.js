import { signInState } from '../signInState';
import { dataUriOf, openCopy, presentCopy, saveCopy, shareCopy } from './handOut';
import { fetchCopy, isCancellation } from './requests';

export { canOpen, canShare, saveBytes } from './handOut';
export { pickFiles, pickPhotos } from './pickers';
export { isCancellation, startUpload } from './requests';

const fetchingFor = (handOut) => async (path, params, body) => {
  const copy = await fetchCopy(path, params, body).catch((error) => (isCancellation(error) ? null : Promise.reject(error)));
  // Nothing opens over a screen that was locked meanwhile.
  await (signInState.get().status === 'active' && copy ? handOut(copy) : copy?.release());
};

// Each takes an API path, its query parameters, and a body if the route is a POST.

/** For a PDF that the server makes: a phone shows it, and a browser downloads it. */
export const openDocument = fetchingFor(presentCopy);

export const viewDocument = fetchingFor(openCopy);

export const shareDocument = fetchingFor(shareCopy);

export const downloadDocument = fetchingFor(saveCopy);

export const fetchDataUri = async (path) => dataUriOf(await fetchCopy(path));
