import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { can } from '../../../common/rights.js';
import { api } from '../services/api';
import { onLiveEvent } from '../services/live';
import { useRights } from '../services/signInState';
import { refresh } from './refresh';

/** Tells the server that a file is being looked at. Gives `{ since, count }`: the look before this visit, and how much is new since. */
export const useNews = ({ caseId, groupId }, isInView) => {
  const [news, setNews] = useState({ count: 0 });
  const isLooking = can(useRights(), 'entry.finalizedAt') && isInView;

  useEffect(() => {
    if (!isLooking) return undefined;
    const markSeen = async () => {
      if (AppState.currentState === 'background') return;
      const latest = await api.post('/entries/seen', { caseId, groupId }).catch(() => null);
      if (!latest?.count) return;
      setNews(({ since = latest.since, count }) => ({ since, count: count + latest.count }));
      if (caseId) refresh({ event: 'case.changed', caseId });
    };
    markSeen();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && markSeen());
    const stop = onLiveEvent(
      (message) => (message.event === 'connected' || (message.event === 'entry.changed' && message.caseId === caseId)) && markSeen()
    );
    return () => {
      appState?.remove();
      stop();
    };
  }, [caseId, groupId, isLooking]);

  return news;
};
