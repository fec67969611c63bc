import { countOf } from '../../../../common/text.js';

/** Says what becomes of drafts when access to them ends. */
export const draftsLeftBehind = (count) =>
  count ? `This affects ${countOf(count, 'unfinished draft')}. Drafts are kept, and return with the access.` : 'No drafts are affected.';

export const draftsOnClosing = (count) =>
  count ? `This affects ${countOf(count, 'unfinished draft')}. Drafts are kept, and their authors can still finish them.` : 'No drafts are affected.';
