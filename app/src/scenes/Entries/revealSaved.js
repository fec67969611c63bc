import { useEffect, useRef } from 'react';

// The editor sets this, and the feed that shows the entry next takes it.
let saved = { id: null, until: 0 };
const PATIENCE_MS = 3000;

export const revealSaved = (id) => (saved = { id, until: Date.now() + PATIENCE_MS });

/** Scrolls a feed to the entry that was just saved, which is not at the top if it is about an earlier day. Gives the list's `onScrollToIndexFailed`. */
export const useRevealSaved = (list, rows) => {
  const retry = useRef();
  const scrollTo = (index) =>
    index ? list.current?.scrollToIndex({ index, animated: false }) : list.current?.scrollToOffset({ offset: 0, animated: false });

  useEffect(() => {
    const index = Date.now() < saved.until ? (rows?.findIndex(({ id }) => id === saved.id) ?? -1) : -1;
    if (index < 0) return;
    saved = { ...saved, id: null };
    scrollTo(index);
  });
  useEffect(() => () => clearTimeout(retry.current), []);

  // A browser's list has not measured the rows that far down, so it goes near and tries again.
  return ({ index, averageItemLength }) => {
    list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    if (Date.now() < saved.until) retry.current = setTimeout(scrollTo, 100, index);
  };
};
