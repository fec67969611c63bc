import { entryEntity } from '../../../common/entities/entries.js';
import { can } from '../../../common/rights.js';
import { signInState, useRights } from '../services/signInState';
import { useData } from './reading';
import { recordsAt } from './records';
import { refresh } from './refresh';

// An entry shows the titles of its goals and whether its attachments are still there.
export const entries = recordsAt('/entries', entryEntity, ['entry.changed', 'goal.changed', 'file.changed']);

/** Final originals, each with its amendments inside. */
export const finalEntries = { state: 'final', amendments: false, limit: 20 };

// A `file` is `{ caseId }` or `{ groupId }`.
export const useMyDrafts = (file) =>
  entries.useAll({ ...file, state: 'draft' }, { events: ['entry.changed'], enabled: can(useRights(), entryEntity) });

export const useTeamDrafts = (file) => useData('/entries/team-drafts', file, { events: ['drafts.changed', 'entry.changed'] });

export const useAuthors = (file, options) => useData('/entries/authors', file, { events: ['entry.changed'], ...options });

/** Puts an entry that was just made final at the top of its file's feed, if it belongs there, without waiting for the feed to load again. */
export const showInFeed = (file, entry) => {
  signInState.get().queryClient.setQueryData(['/entries', 'pages', { ...file, ...finalEntries }], (feed) => {
    const [first, ...others] = feed?.pages ?? [];
    const isNewest = first?.data.every(({ occurredAt }) => occurredAt < entry.occurredAt);
    return isNewest ? { ...feed, pages: [{ ...first, data: [entry, ...first.data] }, ...others] } : undefined;
  });
  refresh({ event: 'entry.changed', caseId: file.caseId });
};
