import { limits } from '../../../common/limits.js';
import { api } from '../services/api';
import { useData, usePages } from './reading';
import { refresh } from './refresh';

const events = ['handover.read', 'handover.added', 'entry.changed', 'file.changed', 'appointment.changed'];

export const useBook = (book) => usePages('/handover', { ...book, limit: 20 }, { events });

export const useUnreadCount = (book) => useData('/handover/unread', book, { events }).data?.count ?? 0;

const marking = (path, body) => api.put(path, body).then(() => refresh({ event: 'handover.read' }));

export const markRead = ({ id }) => marking(`/handover/${id}/read`);

/** `items` are those on the screen, newest first. */
export const markAllRead = (book, items) =>
  marking('/handover/read', { ...book, upTo: items[0].at, shownIds: items.slice(0, limits.listItems).map(({ id }) => id) });
