import { useEffect, useState } from 'react';
import { useMe } from '../../services/signInState';

const HIGHLIGHT_MS = 6000;

/** For a few seconds after someone else has added or changed the contact, words that say who. */
export const useJustChanged = ({ id, version, updatedAt, updatedBy, updatedByName = 'a colleague' }) => {
  const myId = useMe()?.id;
  const sighting = (before) => ({
    id,
    version,
    isNews: updatedBy !== myId && (before.id === id ? version > before.version : Math.abs(Date.now() - updatedAt) < HIGHLIGHT_MS),
  });
  const [seen, setSeen] = useState(() => sighting({}));
  // Set while rendering, so that the change and its highlight are drawn together.
  if (seen.id !== id || seen.version !== version) setSeen(sighting(seen));

  useEffect(() => {
    if (!seen.isNews) return undefined;
    const timer = setTimeout(() => setSeen({ ...seen, isNews: false }), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  return seen.isNews ? `${version > 1 ? 'Changed' : 'Added'} just now by ${updatedByName}` : null;
};
