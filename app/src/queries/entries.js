import { entryEntity } from '../../../common/entities/entries.js';
import { api } from '../services/api';
import { useData } from './reading';
import { recordsAt } from './records';
import { refresh } from './refresh';

// An entry shows the titles of its goals and whether its attachments are still there.
export const entries = recordsAt('/entries', entryEntity, ['entry.changed', 'goal.changed', 'file.changed']);

/** Final originals, each with its amendments inside. */
export const finalEntries = { state: 'final', amendments: false, limit: 30 };

// A `file` is `{ caseId }` or `{ groupId }`.
export const useMyDrafts = (file) => entries.useAll({ ...file, state: 'draft' }, { events: ['entry.changed'] });

export const useTeamDrafts = (file) => useData('/entries/team-drafts', file, { events: ['drafts.changed', 'entry.changed'] });

export const useAuthors = (file, options) => useData('/entries/authors', file, { events: ['entry.changed'], ...options });

/** Gives `{ since, count }`: when the user looked at the file before, and how much is new since. */
export const markSeen = async (file) => {
  const news = await api.post('/entries/seen', file);
  if (news.count && file.caseId) refresh({ event: 'case.changed', caseId: file.caseId });
  return news;
};
